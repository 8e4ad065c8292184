import { expect, type Page } from '@playwright/test';

export function readVideoTime(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function acceptSafetyPage(page: Page): Promise<void> {
  await page.getByRole('button', { name: /stay within reach/ }).click();
}

export async function tapContinueCard(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Continue|Start) lesson/ }).click();
}

export async function waitForPlayback(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video && !video.paused && !video.seeking && video.readyState >= video.HAVE_FUTURE_DATA;
  });
}

/** Taps the seek bar where `positionSec` is, and returns the position that the tap selected. */
export async function seekTo(page: Page, positionSec: number): Promise<number> {
  const slider = page.getByRole('slider', { name: 'Video position' });
  const durationSec = Number(await slider.getAttribute('aria-valuemax'));
  const { width, height } = (await slider.boundingBox()) ?? { width: 0, height: 0 };
  await slider.click({ position: { x: (width * positionSec) / durationSec, y: height / 2 } });
  await expect.poll(async () => Math.abs((await readVideoTime(page)) - positionSec)).toBeLessThan(2);
  return Number(await slider.getAttribute('aria-valuenow'));
}
