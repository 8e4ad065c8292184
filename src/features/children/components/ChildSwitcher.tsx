import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  createThemedStyles,
  Icon,
  illustrations,
  Pressable,
  radii,
  RadioCard,
  Sheet,
  spacing,
  Stack,
  Text,
  useIsLargeText,
} from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useSession } from '@/services/session';
import { selectChild } from '../children';
import { formatChildAge } from '../formatChildAge';
import { useChildren, useSelectedChild } from '../hooks/useChildren';

interface ChildSwitcherProps {
  isAgeHidden?: boolean;
  isDisabled?: boolean;
}

export function ChildSwitcher({ isAgeHidden = false, isDisabled = false }: ChildSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const session = useSession();
  const children = useChildren();
  const selectedChild = useSelectedChild();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const age = isAgeHidden || isLargeText ? null : formatChildAge(selectedChild.birthDate);

  function createSheetAction(runAction: () => void): () => void {
    return () => {
      setIsSheetVisible(false);
      runAction();
    };
  }

  return (
    <>
      <Pressable
        aria-label={t('children.switcher.label', { name: selectedChild.name })}
        disabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
        style={styles.pill}
      >
        <Avatar name={selectedChild.name} image={illustrations.childAvatar} size={38} />
        <Text variant="subheading" numberOfLines={1} style={styles.name}>
          {selectedChild.name}
        </Text>
        {age ? (
          <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.age}>
            {age}
          </Text>
        ) : null}
        <Icon icon={ChevronDown} size={18} />
      </Pressable>
      <Sheet
        isVisible={isSheetVisible}
        title={t('children.switcher.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Stack gap="sm" role="radiogroup" aria-label={t('children.switcher.title')}>
          {children.map((child) => (
            <RadioCard
              key={child.id}
              title={child.name}
              description={formatChildAge(child.birthDate) ?? undefined}
              trailing={<Avatar name={child.name} />}
              isSelected={child.id === selectedChild.id}
              onPress={createSheetAction(() => selectChild(session, child.id))}
            />
          ))}
        </Stack>
        <Button
          variant="tonal"
          icon={Plus}
          label={t('children.add')}
          onPress={createSheetAction(() => navigation.navigate('ChildForm'))}
        />
        <Button
          variant="plain"
          label={t('children.manage')}
          onPress={createSheetAction(() => navigation.navigate('Children'))}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  pill: {
    ...elevation.control,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
  age: { flexShrink: 0, maxWidth: 96 },
}));
