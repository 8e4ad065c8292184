import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { radii, spacing, toneColors, useTheme } from '../tokens';

export const NOTICE_APPEARANCES = {
  info: { ...toneColors.primary, icon: Info },
  warning: { ...toneColors.warning, icon: TriangleAlert },
  error: { ...toneColors.error, icon: CircleAlert },
  success: { ...toneColors.success, icon: CircleCheck },
};

interface NoticeProps {
  tone?: keyof typeof NOTICE_APPEARANCES;
  title?: string;
  message?: string;
  icon?: IconComponent;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, icon, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const appearance = NOTICE_APPEARANCES[tone];
  const isError = tone === 'error';

  return (
    <Stack gap="md" style={[styles.notice, { backgroundColor: colors[appearance.background] }]}>
      <Row
        gap="md"
        accessible
        role={isError ? 'alert' : undefined}
        aria-live={isError ? 'polite' : undefined}
      >
        <Icon icon={icon ?? appearance.icon} color={appearance.foreground} size={24} />
        <Stack flex={1}>
          {title ? (
            <Text variant="label" color={appearance.foreground}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="small">{message}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.input },
});
