import type { Page } from '@playwright/test';
import { firestore } from './admin';
import { pickFile } from './pickFile';

export async function writeDocuments(documents: [string, object][]): Promise<void> {
  const batch = firestore.batch();
  documents.forEach(([path, data]) => batch.set(firestore.doc(path), data));
  await batch.commit();
}

export async function deleteDocuments(documents: [string, object][]): Promise<void> {
  const batch = firestore.batch();
  documents.forEach(([path]) => batch.delete(firestore.doc(path)));
  await batch.commit();
}

/** Starts on Home. */
export async function openCoachingThread(page: Page, childName: string): Promise<void> {
  await page.getByRole('button', { name: /^Coaching/ }).click();
  await page.getByRole('button', { name: `About ${childName}` }).click();
}

/** Starts on child setup, which is the first screen of staff without children. */
export async function openCoachingInbox(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Staff' }).click();
  await page.getByRole('tab', { name: 'Coaching' }).click();
}

export async function chooseAttachment(
  page: Page,
  kind: 'photo' | 'video',
  samplePath: string,
): Promise<void> {
  await page.getByRole('button', { name: 'Add a photo or video' }).click();
  await pickFile(page.getByRole('button', { name: `Choose a ${kind}` }), samplePath);
}
