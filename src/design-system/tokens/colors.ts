import type { BeadKey } from '@domain/beads';

export const lightColors = {
  background: '#FBF5EA',
  surface: '#FFFDF9',
  surfaceMuted: '#F2E9D8',
  border: '#E7DCC8',
  borderStrong: '#7F8F94',
  textPrimary: '#16323F',
  textSecondary: '#4F6570',
  primary: '#08717F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9F0ED',
  accent: '#FF8467',
  onAccent: '#16323F',
  success: '#1B6E4B',
  successContainer: '#DDF2E1',
  warning: '#775000',
  warningContainer: '#FFEFC4',
  error: '#B02F2B',
  errorContainer: '#FDE4DE',
  headerBackgroundStart: '#FFF1DE',
  headerBackgroundEnd: '#FFE2C6',
  chainBackgroundStart: '#0A7C8C',
  chainBackgroundEnd: '#075A74',
  onChainBackground: '#FFFFFF',
  emptyBead: '#22798D',
  pathTravelled: '#3DB7C0',
  waveBack: '#9BE0DB',
  waveFront: '#3DB7C0',
  mediaBackground: '#16323F',
  onMediaBackground: '#FFFFFF',
  mediaTrack: '#506671',
  scrim: '#06141B99',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0C1F28',
  surface: '#16303B',
  surfaceMuted: '#21404C',
  border: '#2C4D5A',
  borderStrong: '#7895A0',
  textPrimary: '#F6F0E4',
  textSecondary: '#A9C0C7',
  primary: '#6AD6D8',
  onPrimary: '#072A32',
  primaryContainer: '#134852',
  accent: '#FF9A80',
  onAccent: '#16323F',
  success: '#86DDB0',
  successContainer: '#16402F',
  warning: '#FFD77E',
  warningContainer: '#43381A',
  error: '#FFA79B',
  errorContainer: '#4B2627',
  headerBackgroundStart: '#122B39',
  headerBackgroundEnd: '#1D4259',
  chainBackgroundStart: '#0E5568',
  chainBackgroundEnd: '#0A3549',
  onChainBackground: '#FFFFFF',
  emptyBead: '#24586A',
  pathTravelled: '#3DB7C0',
  waveBack: '#24697C',
  waveFront: '#187085',
  mediaBackground: '#16323F',
  onMediaBackground: '#FFFFFF',
  mediaTrack: '#506671',
  scrim: '#020A0EB3',
};

/** The stops of a bead's radial gradient. */
export interface BeadColor {
  highlight: string;
  base: string;
  shade: string;
}

export const beadColors: Record<BeadKey, BeadColor> = {
  face: { highlight: '#FFCFC2', base: '#FF9478', shade: '#E17C65' },
  under: { highlight: '#FFDDB2', base: '#FFB454', shade: '#E1944A' },
  surface: { highlight: '#FDEFB8', base: '#FBDC62', shade: '#DEB255' },
  floatBelly: { highlight: '#D5EFC3', base: '#A2DB7A', shade: '#7DB65A' },
  floatBack: { highlight: '#B8F0E2', base: '#62DDBE', shade: '#45B5A0' },
  turn: { highlight: '#C4E4FD', base: '#7CC4FA', shade: '#5F9FDA' },
  legs: { highlight: '#DFD9FB', base: '#B8AAF7', shade: '#9889D8' },
  glide: { highlight: '#FCD5E5', base: '#F9A1C6', shade: '#DB83A8' },
};

/** Colours of drawn artwork, equal in both themes. */
export const artworkColors = {
  ink: '#16323F',
  white: '#FFFFFF',
  beadGlass: '#F2FBF1',
  beadOutline: '#CDEFF0',
  beadCheck: '#08717F',
  waterShadow: '#032F40',
  cord: '#FFEBC8',
  cordTwist: '#D9AE72',
  sun: '#FFD470',
  sunHalo: '#FFDF94',
  moon: '#FFE9B0',
};

export const avatarColors = [
  '#D0EDBC',
  '#A9E8D6',
  '#FBCFE1',
  '#FDEDB0',
  '#BDE0FC',
  '#DBD4FB',
  '#FFC9B8',
] as const;

export type Tone = 'neutral' | 'primary' | 'accent' | 'success' | 'warning' | 'error';

export const toneColors: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
};
