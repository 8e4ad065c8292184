import type { Certificate } from '@domain/certificates';
import type { Child } from '@domain/children';
import { buildMediaId } from '@domain/media';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { putObject } from '../../functions/src/media/objectStorage';
import { firestore } from './admin';

export async function openDownloads(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Downloads/ }).click();
}

export async function downloadFirstCourse(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Route' }).click();
  await page
    .getByRole('button', { name: /^Download course/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Course saved offline' }).waitFor();
  await page.getByRole('tab', { name: 'Home' }).click();
}

/** Stores certificates that all have the game guide as their PDF, in one commit. */
export async function createCertificates(child: Child, titles: string[]): Promise<void> {
  const bytes = await readFile('content/files/water-games.pdf');
  const mediaId = buildMediaId({ purpose: 'diploma', userId: child.userId, childId: child.id }, 'sample.pdf');
  await putObject(mediaId, bytes, 'application/pdf');

  const batch = firestore.batch();
  for (const title of titles) {
    const id = randomUUID();
    const certificate: Certificate = {
      id,
      childId: child.id,
      title,
      mediaId,
      sizeBytes: bytes.length,
      createdAt: Date.now(),
    };
    batch.set(firestore.doc(`users/${child.userId}/certificates/${id}`), certificate);
  }
  await batch.commit();
}
