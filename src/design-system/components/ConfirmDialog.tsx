import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, radii, spacing } from '../tokens';
import { Button } from './Button';
import { ScrimModal } from './ScrimModal';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) return null;

  return (
    <ScrimModal label={title} onRequestClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        <View style={styles.dialog}>
          <Stack gap="sm">
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </Stack>
          {children}
          <Stack gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onCancel} />
          </Stack>
        </View>
      </ScrollView>
    </ScrimModal>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.huge,
  },
  dialog: {
    ...elevation.card,
    width: '100%',
    maxWidth: 400,
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
