import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, motion, radii, sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';
import { ScrimModal } from './ScrimModal';

const SLIDE_DISTANCE = 240;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ isVisible, ...props }: SheetProps): ReactElement | null {
  return isVisible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children }: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: motion.transitionMs, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <ScrimModal label={title} onRequestClose={onClose} style={styles.container}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.sheet, { marginTop: insets.top + spacing.xxl }, slideStyle]}>
        <Row gap="md" style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </ScrimModal>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  container: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    ...elevation.card,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs },
}));
