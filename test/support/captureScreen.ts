import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { VIEWPORTS } from './viewports';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const TRANSITION_DURATION_MS = 400;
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
 * Saves `<name>-light.png` and `<name>-dark.png` at phone size and checks both with axe.
 * `allSizes` adds `<name>-small.png` and `<name>-tablet.png`.
 */
export async function captureScreen(page: Page, name: string, { allSizes = false } = {}): Promise<void> {
  const initialViewport = page.viewportSize() ?? VIEWPORTS.phone;
  await page.mouse.move(0, 0);
  await page.setViewportSize(VIEWPORTS.phone);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name}-${colorScheme}`);
  }
  if (allSizes) {
    await page.setViewportSize(VIEWPORTS.smallPhone);
    await saveScreenshot(page, `${name}-small`);
    await page.setViewportSize(VIEWPORTS.tablet);
    await saveScreenshot(page, `${name}-tablet`);
  }
  await page.setViewportSize(initialViewport);
}
