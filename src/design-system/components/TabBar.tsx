import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { illustrations } from '../illustrations';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { createThemedStyles, fontFamilies, sizes, spacing } from '../tokens';

/** Five labels share one row, so they scale less than body text. */
const MAX_LABEL_SCALE = 1.2;

export interface TabItem {
  key: string;
  label: string;
  icon: IconComponent;
  isActive: boolean;
  onPress: () => void;
}

interface TabBarProps {
  items: TabItem[];
}

export function TabBar({ items }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm) }]}
    >
      {items.map((item) => (
        <Tab key={item.key} item={item} style={styles.barTab} />
      ))}
    </View>
  );
}

export function NavigationRail({ items }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.rail,
        {
          paddingTop: insets.top + spacing.xl,
          paddingLeft: insets.left,
          width: sizes.navigationRail + insets.left,
        },
      ]}
    >
      <Image source={illustrations.logoMark} accessibilityLabel="" style={styles.logo} />
      <View role="tablist" style={styles.railTabs}>
        {items.map((item) => (
          <Tab key={item.key} item={item} />
        ))}
      </View>
    </View>
  );
}

function Tab({ item, style }: { item: TabItem; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const color = item.isActive ? 'primary' : 'textSecondary';

  return (
    <Pressable
      role="tab"
      aria-label={item.label}
      aria-selected={item.isActive}
      onPress={item.onPress}
      style={[styles.tab, style]}
    >
      <View style={[styles.pill, item.isActive && styles.activePill]}>
        <Icon icon={item.icon} color={color} strokeWidth={item.isActive ? 2.6 : 2} />
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={item.isActive && styles.activeLabel}
      >
        {item.label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  barTab: { flexGrow: 1, flexBasis: 'auto' },
  rail: {
    gap: spacing.xxxl,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  railTabs: { gap: spacing.xxl },
  logo: { width: 52, height: 52, alignSelf: 'center' },
  tab: { alignItems: 'center', gap: 2 },
  pill: {
    width: 56,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  activePill: { backgroundColor: colors.primaryContainer },
  activeLabel: { fontFamily: fontFamilies.extraBold },
}));
