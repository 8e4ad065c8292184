import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useWindowDimensions, type TextStyle } from 'react-native';

export const fontAssets = { Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold };

/** One family per weight, because Android cannot select a weight of a font loaded at run time. */
export const fontFamilies = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const MAX_FONT_SCALE = 2;

/** For text in a pinned bar or a tile, where a larger size would displace the content. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

/** True when text is so large that a row must drop its decoration or stack its content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}

const { semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  displayLarge: { fontFamily: extraBold, fontSize: 42, lineHeight: 50, letterSpacing: -0.6 },
  display: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: extraBold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: extraBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: extraBold, fontSize: 17, lineHeight: 22 },
  buttonSmall: { fontFamily: extraBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: extraBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: extraBold, fontSize: 14, lineHeight: 20 },
  beadLabel: { fontFamily: extraBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
