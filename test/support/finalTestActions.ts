import { expect, type Locator, type Page } from '@playwright/test';
import { pickFile } from './pickFile';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export async function openFromMore(page: Page, rowTitle: string): Promise<void> {
  await getButton(page, 'More').click();
  await getButton(page, new RegExp(`^${rowTitle}`)).click();
}

/** For staff without children, who start on child setup. */
export async function openStaffSection(page: Page, sectionName: string): Promise<void> {
  await getButton(page, 'Staff').click();
  await page.getByRole('tab', { name: sectionName }).click();
}

export async function pickSampleVideo(button: Locator): Promise<void> {
  await pickFile(button, 'clips/floating-6s.mp4');
}

/** Adds a clip to each exercise, whose cards expand in this order. */
export async function chooseClips(page: Page, exercises: { title: string }[]): Promise<void> {
  for (const { title } of exercises) {
    await pickSampleVideo(getButton(page, `Choose a video: ${title}`));
    await expect(getButton(page, `Watch the clip: ${title}`)).toBeVisible();
  }
}

export async function submitForReview(page: Page, diplomaName: string): Promise<void> {
  await getButton(page, 'Submit for review').click();
  await page.getByLabel('Child’s name').fill(diplomaName);
  await getButton(page, 'Confirm and send').click();
}
