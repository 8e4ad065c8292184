import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { radii, spacing, useTheme } from '../tokens';
import { IconButton } from './IconButton';
import { NOTICE_APPEARANCES } from './Notice';

interface ToastProps {
  message: string;
  tone: 'error' | 'success' | 'info';
  onDismiss: () => void;
}

/** The host positions the toast and decides when it expires. */
export function Toast({ message, tone, onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const { colors, elevation } = useTheme();
  const { background, foreground, icon } = NOTICE_APPEARANCES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      role="alert"
      style={[
        styles.toast,
        elevation.card,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      <Icon icon={icon} color={foreground} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      <IconButton
        icon={X}
        variant="plain"
        color={foreground}
        label={t('common.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
