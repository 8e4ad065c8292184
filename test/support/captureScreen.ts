import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findSmallTargets } from './findSmallTargets';
import { scaleText } from './scaleText';
import { setColorScheme } from './setColorScheme';
import { VIEWPORTS } from './viewports';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const TRANSITION_DURATION_MS = 400;
const LARGE_TEXT_SCALE = 2;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  // Layout and theme changes run through React and JavaScript animations, which emit no event to wait for.
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function checkAccessibility(page: Page, screenName: string): Promise<void> {
  // Legacy mode runs in the page itself. The default opens a second page, which fails offline.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
  expect.soft(findings, `accessibility violations on ${screenName}`).toEqual([]);
}

/**
 * Saves `<name>-light.png` and `<name>-dark.png` at phone size, checks both with axe and checks target sizes.
 * `allSizes` adds `<name>-large-text.png`, `<name>-small.png` and `<name>-tablet.png`.
 */
export async function captureScreen(page: Page, name: string, { allSizes = false } = {}): Promise<void> {
  const initialViewport = page.viewportSize() ?? VIEWPORTS.phone;
  await page.mouse.move(0, 0);
  await page.setViewportSize(VIEWPORTS.phone);
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name}-${colorScheme}`);
  }
  expect.soft(await findSmallTargets(page), `targets under 48×48 on ${name}`).toEqual([]);
  if (allSizes) {
    const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
    await saveScreenshot(page, `${name}-large-text`);
    await restoreText();
    await page.setViewportSize(VIEWPORTS.smallPhone);
    await saveScreenshot(page, `${name}-small`);
    await page.setViewportSize(VIEWPORTS.tablet);
    await saveScreenshot(page, `${name}-tablet`);
  }
  await page.setViewportSize(initialViewport);
}
