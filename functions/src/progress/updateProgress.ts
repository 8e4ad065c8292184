import { EMPTY_PROGRESS, type Progress } from '@domain/progress';
import type { DocumentReference } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { getUserRef } from '../shared/firestore';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';

export function getProgressRef(userId: string, childId: string): DocumentReference {
  return getUserRef(userId).collection('progress').doc(childId);
}

/** Follows the clock, so that devices also accept writes made after the database was restored from a backup. */
export function getNextRevision(current: Progress): number {
  return Math.max(current.revision + 1, Date.now());
}

/** Atomically replaces the child's progress, and writes nothing when it is unchanged. */
export function updateProgress<Result extends { progress: Progress }>(
  userId: string,
  childId: string,
  computeProgress: (current: Progress) => Result,
): Promise<Result> {
  return updateWithPrecondition<Progress, Result>(getProgressRef(userId, childId), (stored) => {
    const current = { ...EMPTY_PROGRESS, ...stored };
    const result = computeProgress(current);
    if (isDeepStrictEqual(result.progress, current)) return { result };
    const progress = { ...result.progress, revision: getNextRevision(current) };
    return { data: progress, result: { ...result, progress } };
  });
}
