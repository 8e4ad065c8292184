import type { ChildDetails } from '@domain/children';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, DiscardChangesDialog } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { addChild, updateChild } from '../children';
import { ChildFields } from '../components/ChildFields';
import { DeleteChildButton } from '../components/DeleteChildButton';
import { useChildForm } from '../hooks/useChildForm';
import { useChildren } from '../hooks/useChildren';

export function ChildFormScreen({ navigation, route }: ScreenProps<'ChildForm'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const childId = route.params?.childId;
  const child = useChildren().find(({ id }) => id === childId);
  const { control, formState, handleSubmit } = useChildForm(child);
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const isChildDeleted = childId !== undefined && !child;
  const isFinished = isSubmitSuccessful || isChildDeleted;

  // Leaving in an effect lets the discard dialog see `isFinished` first.
  useEffect(() => {
    if (isFinished && navigation.canGoBack()) navigation.goBack();
  }, [isFinished, navigation]);

  function saveChild(details: ChildDetails): void {
    if (child) updateChild(session, child, details);
    else addChild(session, details);
  }

  return (
    <Screen
      title={t(childId ? 'children.editTitle' : 'children.add')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting || isFinished}
          onPress={handleSubmit(saveChild)}
        />
      }
    >
      <ChildFields control={control} />
      {child && <DeleteChildButton child={child} />}
      <DiscardChangesDialog hasChanges={isDirty && !isFinished} />
    </Screen>
  );
}
