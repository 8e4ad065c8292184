import type { ReactElement } from 'react';
import type { IconComponent } from '../primitives/Icon';
import { ListRow, ListSection } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** Calls `onClose`, then the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    // iOS cannot present a picker or a dialog until this modal is unmounted.
    requestAnimationFrame(() => action.onPress());
  }

  return (
    <Sheet {...sheetProps}>
      <ListSection>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            trailing={false}
            onPress={() => runAction(action)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
