import notoSansExtraBold from '@expo-google-fonts/noto-sans/800ExtraBold/NotoSans_800ExtraBold.ttf';
import nunitoSemiBold from '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf';
import nunitoExtraBold from '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';
import { create as parseFont, type Font } from 'fontkit';

export const FONTS = {
  body: Buffer.from(nunitoSemiBold),
  heading: Buffer.from(nunitoExtraBold),
  /** Covers the scripts that the brand's typeface lacks, such as Greek and Devanagari. */
  fallback: Buffer.from(notoSansExtraBold),
};

export type FontName = keyof typeof FONTS;

const headingFont = parseFont(FONTS.heading) as Font;
const fallbackFont = parseFont(FONTS.fallback) as Font;

const CONTROL_CHARACTER = /\p{C}/u;

function findMissingCharacters(font: Font, text: string): string[] {
  return [...new Set(text)].filter(
    (character) =>
      CONTROL_CHARACTER.test(character) || !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

/** A name is set in one font, so that its letters match. */
export function selectNameFont(name: string): FontName {
  return findMissingCharacters(headingFont, name).length === 0 ? 'heading' : 'fallback';
}

/** Returns the distinct characters of `name` that the diploma would print as boxes. */
export function findUnsupportedCharacters(name: string): string[] {
  return selectNameFont(name) === 'heading' ? [] : findMissingCharacters(fallbackFont, name);
}
