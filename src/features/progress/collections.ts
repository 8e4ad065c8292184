import { EMPTY_PROGRESS, type Progress } from '@domain/progress';
import type { Session } from '@/services/session';
import type { Collection } from '@/services/store';

export type StoredProgress = Progress & { id: string };

/** The server's progress per child. What the app shows is this merged with the actions in the outbox. */
export const serverProgressCollection: Collection<StoredProgress> = {
  name: 'progress',
  getChildId: (progress) => progress.id,
};

export function readServerProgress({ store }: Session, childId: string): Progress {
  return store.get(serverProgressCollection, childId) ?? EMPTY_PROGRESS;
}

/** Snapshots and function responses arrive in any order, so a copy is stored only if it is the newest. */
export function storeServerProgress({ store }: Session, childId: string, progress: Progress): void {
  const storedRevision = store.get(serverProgressCollection, childId)?.revision ?? -1;
  const completeProgress = { ...EMPTY_PROGRESS, ...progress, id: childId };
  if (completeProgress.revision > storedRevision) store.put(serverProgressCollection, completeProgress);
}
