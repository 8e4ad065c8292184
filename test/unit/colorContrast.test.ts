import {
  artworkColors,
  avatarColors,
  beadColors,
  darkColors,
  lightColors,
  toneColors,
  type ColorName,
} from '@/design-system/tokens/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance as WCAG 2.1 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS_BY_BACKGROUND: [background: ColorName, textColors: ColorName[]][] = [
  ['background', ['textPrimary', 'textSecondary', 'primary', 'error']],
  ['surface', ['textPrimary', 'textSecondary', 'primary', 'error']],
  ['surfaceMuted', ['textPrimary', 'textSecondary']],
  ['primary', ['onPrimary']],
  ['primaryContainer', ['textPrimary', 'textSecondary']],
  ['successContainer', ['textPrimary']],
  ['warningContainer', ['textPrimary']],
  ['errorContainer', ['textPrimary']],
  ['headerBackgroundStart', ['textPrimary', 'textSecondary']],
  ['headerBackgroundEnd', ['textPrimary', 'textSecondary']],
  ['chainBackgroundStart', ['onChainBackground']],
  ['chainBackgroundEnd', ['onChainBackground']],
  ['mediaBackground', ['onMediaBackground']],
];

const TEXT_PAIRS = [
  ...TEXT_COLORS_BY_BACKGROUND.flatMap(([background, textColors]) =>
    textColors.map((foreground) => ({ background, foreground })),
  ),
  ...Object.values(toneColors),
];

test('computes a contrast ratio of 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('$foreground text is legible on $background', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('an input border is visible on its surface', () => {
    expect(getContrastRatio(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each(Object.entries(beadColors))('the icon is legible on the %s bead', (_beadKey, { base }) => {
  expect(getContrastRatio(artworkColors.ink, base)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(avatarColors)('an initial is legible on the avatar colour %s', (avatarColor) => {
  expect(getContrastRatio(lightColors.onAccent, avatarColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
