import type { Page } from '@playwright/test';

/**
 * Multiplies the font size and line height of the page's text by `scale` and returns a function that restores them.
 * react-native-web has no font scale: `fontScale` stays 1 and `maxFontSizeMultiplier` has no effect.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const originalsHandle = await page.evaluateHandle((factor) => {
    // react-native-web sets `dir` on every outermost Text and TextInput, and renders nested Text as a span.
    const textElements = document.querySelectorAll<HTMLElement>('body [dir], body [dir] span');
    const originals = Array.from(textElements, (element) => ({
      element,
      inlineStyle: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      fontSize: parseFloat(getComputedStyle(element).fontSize),
      lineHeight: parseFloat(getComputedStyle(element).lineHeight),
    }));
    for (const { element, fontSize, lineHeight } of originals) {
      element.style.fontSize = `${fontSize * factor}px`;
      element.style.lineHeight = Number.isNaN(lineHeight) ? 'normal' : `${lineHeight * factor}px`;
    }
    return originals;
  }, scale);

  return () =>
    originalsHandle.evaluate((originals) => {
      for (const { element, inlineStyle } of originals) Object.assign(element.style, inlineStyle);
    });
}
