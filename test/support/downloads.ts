import type { CatalogFile } from '@domain/catalog';
import type { Certificate } from '@domain/certificates';
import type { FakeFileStorage } from '../fakes/createFakeFileStorage';
import { CHILD_ID, USER_ID } from './builders';

export const WORKBOOK: CatalogFile = {
  id: 'workbook',
  title: 'Starter workbook',
  description: 'A bead chart.',
  kind: 'workbook',
  courseId: null,
  mediaId: 'members/first.pdf',
  sizeBytes: 4_000_000,
};

export const CERTIFICATE: Certificate = {
  id: 'diploma',
  childId: CHILD_ID,
  title: 'Mila’s diploma',
  mediaId: `users/${USER_ID}/children/${CHILD_ID}/diploma/diploma.pdf`,
  sizeBytes: 90_000,
  createdAt: Date.UTC(2027, 0, 5, 12),
};

export interface PendingDownload {
  url: string;
  reportProgress: (fraction: number) => void;
  finish: () => void;
}

/** Makes each later download wait until the test finishes it or it is aborted. */
export function deferDownloads(fileStorage: FakeFileStorage): PendingDownload[] {
  const pendingDownloads: PendingDownload[] = [];
  fileStorage.download = (url, path, { onProgress, signal } = {}) =>
    new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('The download was aborted')));
      pendingDownloads.push({
        url,
        reportProgress: (fraction) => onProgress?.(fraction),
        finish() {
          fileStorage.files.set(path, url);
          resolve();
        },
      });
    });
  return pendingDownloads;
}
