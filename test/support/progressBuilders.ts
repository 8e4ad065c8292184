import type { Catalog } from '@domain/catalog';
import { EMPTY_PROGRESS, mergeProgress, type Progress, type ProgressEntry } from '@domain/progress';
import { buildCatalog, CHILD_ID, USER_ID } from './builders';
import type { FakeServer } from '../fakes/FakeServer';

export interface ProgressOptions {
  doneLessonIds?: string[];
  /** The lesson watched last. */
  position?: { lessonId: string; positionSec: number };
}

export function buildProgress(
  { doneLessonIds = [], position }: ProgressOptions,
  catalog: Catalog = buildCatalog(),
): Progress {
  const entries: ProgressEntry[] = doneLessonIds.map((lessonId, index) => ({
    lessonId,
    completion: { done: true, updatedAt: index + 1 },
  }));
  if (position) {
    entries.push({
      lessonId: position.lessonId,
      position: { positionSec: position.positionSec, updatedAt: entries.length + 1 },
    });
  }
  return { ...mergeProgress(EMPTY_PROGRESS, entries, catalog).progress, revision: entries.length };
}

export function storeProgress(server: FakeServer, options: ProgressOptions): void {
  server.set(`users/${USER_ID}/progress/${CHILD_ID}`, buildProgress(options));
}
