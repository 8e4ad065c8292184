import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing, useIsTablet } from '../tokens';
import { NavigationHeader, type NavigationHeaderProps } from './NavigationHeader';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

interface ScreenProps extends NavigationHeaderProps {
  children: ReactNode;
  /** False for a body that scrolls itself (a list or a chat). That body gets no padding. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `plain` draws the footer on the screen's background, without a divider. */
  footerVariant?: 'surface' | 'plain';
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScreenScrollRef>;
}

/** `contentContainerStyle` for a list inside a Screen with `isScrollable={false}`. */
export const listContentStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: sizes.screenPadding,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxl,
} satisfies ViewStyle;

/** Returns the safe-area insets without the edge that the tab bar or the navigation rail covers. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  if (!isInsideTabs) return insets;
  return isTablet ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}

export function Screen({
  children,
  isScrollable = true,
  footer,
  footerVariant = 'surface',
  contentStyle,
  scrollRef,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasHeader = headerProps.title !== undefined || headerProps.headerContent !== undefined;
  const bodyBottomInset = footer ? 0 : insets.bottom;

  const footerView = footer ? (
    <View
      style={[
        footerVariant === 'surface' ? styles.surfaceFooter : styles.plainFooter,
        { paddingBottom: insets.bottom },
      ]}
    >
      <View
        style={[styles.column, styles.footer]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {hasHeader && (
        <View style={styles.column}>
          <NavigationHeader {...headerProps} />
        </View>
      )}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + spacing.huge}
            extraKeyboardSpace={footer ? -insets.bottom : 0}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, { paddingBottom: bodyBottomInset }]}
          >
            <View style={[styles.column, listContentStyle, contentStyle]}>{children}</View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <View style={[styles.column, styles.fill, { marginBottom: bodyBottomInset }, contentStyle]}>
            {children}
          </View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.md },
  surfaceFooter: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  plainFooter: { backgroundColor: colors.background },
}));
