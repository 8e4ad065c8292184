import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, sizes, spacing } from '../tokens';

/** Extends under the status bar. Mount it only while the device is offline. */
export function ConnectionBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="status"
      aria-live="polite"
      accessible
      style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
    >
      <Icon icon={WifiOff} color="warning" size={16} strokeWidth={2.4} />
      <Text
        variant="label"
        color="warning"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
  message: { flexShrink: 1 },
}));
