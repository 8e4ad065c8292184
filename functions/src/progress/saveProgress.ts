import { acceptEntries, saveProgressRequestSchema, type SaveProgressResponse } from '@domain/progress';
import { HttpsError } from 'firebase-functions/https';
import { defineMemberCallable } from '../shared/defineCallable';
import { loadCatalog } from '../shared/loadCatalog';
import { loadEntitlements } from '../shared/loadEntitlements';
import { requireChild } from '../shared/requireChild';
import { getProgressRef, updateProgress } from './updateProgress';

/** A deletion that ran between the first check and the first write would leave the new document behind. */
async function removeProgressIfChildDeleted(userId: string, childId: string): Promise<void> {
  try {
    await requireChild(userId, childId);
  } catch (error) {
    if (error instanceof HttpsError) await getProgressRef(userId, childId).delete();
    throw error;
  }
}

export const saveProgress = defineMemberCallable(
  saveProgressRequestSchema,
  async ({ childId, entries }, { userId }): Promise<SaveProgressResponse> => {
    const [catalog, entitlements] = await Promise.all([
      loadCatalog(),
      loadEntitlements(userId),
      requireChild(userId, childId),
    ]);
    const { progress, outcomes, isFirstWrite } = await updateProgress(userId, childId, (current) => ({
      ...acceptEntries(current, entries, { catalog, entitlements, serverTime: Date.now() }),
      isFirstWrite: current.revision === 0,
    }));
    if (isFirstWrite) await removeProgressIfChildDeleted(userId, childId);
    return { progress, outcomes, serverTime: Date.now() };
  },
);
