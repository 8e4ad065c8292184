import { expect, type Page } from '@playwright/test';
import { darkColors, lightColors } from '@/design-system/tokens/colors';

type ColorScheme = 'light' | 'dark';

const CHANGE_EVENT_DELAY_MS = 100;
const SWITCH_TIMEOUT_MS = 15_000;
const BACKGROUND_COLORS = { light: lightColors.background, dark: darkColors.background };

function hasBackgroundColor(page: Page, hexColor: string): Promise<boolean> {
  return page.evaluate((color) => {
    const { style } = document.createElement('div');
    style.backgroundColor = color;
    return Array.from(document.querySelectorAll('#root div')).some(
      (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
    );
  }, hexColor);
}

async function emulateColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(CHANGE_EVENT_DELAY_MS);
}

/** Switches the theme, and repeats the switch if the app missed the media query's change event. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const oppositeScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await expect(async () => {
    await emulateColorScheme(page, oppositeScheme);
    await emulateColorScheme(page, colorScheme);
    expect(await hasBackgroundColor(page, BACKGROUND_COLORS[oppositeScheme])).toBe(false);
  }).toPass({ timeout: SWITCH_TIMEOUT_MS });
}
