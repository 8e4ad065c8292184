import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../tokens';
import { IconButton } from './IconButton';

const MAX_COLUMN_WIDTH = 520;
/** Keeps the faces in view when a short window crops the illustration. */
const IMAGE_POSITION = { top: '25%', left: '40%' };
const WAVE_HEIGHT = 20;
const WAVE_PATH = 'M0 10C50 20 100 18 160 9S270 0 320 10S375 16 400 12V21H0Z';
/** Keeps the control below the focused field visible above the keyboard. */
const KEYBOARD_OFFSET = 140;

interface HeroScreenProps {
  /** A bundled illustration. */
  image: number;
  imageHeight: number;
  onClose?: () => void;
  children: ReactNode;
}

/** A scrolling screen under an illustration, which runs edge to edge on a phone and is centred on a tablet. */
export function HeroScreen({ image, imageHeight, onClose, children }: HeroScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentred = useWindowDimensions().width > MAX_COLUMN_WIDTH;

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: insets.bottom },
          isCentred && [styles.centredContent, { paddingTop: insets.top + spacing.xl }],
        ]}
      >
        <View style={[styles.column, { height: imageHeight }, isCentred && styles.centredImage]}>
          <Image
            source={image}
            accessibilityLabel=""
            contentPosition={IMAGE_POSITION}
            style={StyleSheet.absoluteFill}
          />
          {isDark && !isCentred && (
            // The dark theme's status bar text is light, and so are the illustrations.
            <LinearGradient colors={[colors.scrim, 'transparent']} style={{ height: insets.top * 2 }} />
          )}
          <View aria-hidden style={styles.wave}>
            <Svg
              width="100%"
              height={WAVE_HEIGHT}
              viewBox={`0 0 400 ${WAVE_HEIGHT}`}
              preserveAspectRatio="none"
            >
              <Path d={WAVE_PATH} fill={colors.background} />
            </Svg>
          </View>
        </View>
        <View style={[styles.column, styles.body, !isCentred && styles.fill]}>{children}</View>
      </KeyboardAwareScrollView>
      {onClose && (
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={onClose}
          style={[styles.close, { top: insets.top + spacing.sm, right: insets.right + sizes.screenPadding }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flexGrow: 1 },
  scrollContent: { flexGrow: 1 },
  centredContent: { justifyContent: 'center' },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  centredImage: { overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  wave: { position: 'absolute', left: 0, right: 0, bottom: -1 },
  body: { gap: spacing.md, paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.md },
  close: { position: 'absolute' },
}));
