import type { BeadKey } from '@domain/beads';
import type { Lesson } from '@domain/catalog';
import {
  appendAction,
  convertActionsToEntries,
  mergeProgress,
  type Progress,
  type ProgressAction,
  type ProgressCatalog,
  type ProgressChange,
} from '@domain/progress';
import { OUTBOX_COLLECTION_NAME } from '@/services/outbox';
import type { Session } from '@/services/session';
import type { Unsubscribe } from '@/services/unsubscribe';
import { readServerProgress, serverProgressCollection } from './collections';
import { enqueueActions, readDeviceClock, readPendingActions } from './saveProgressOperation';

export function applyPendingActions(
  serverProgress: Progress,
  actions: ProgressAction[],
  catalog: ProgressCatalog,
): Progress {
  return mergeProgress(serverProgress, convertActionsToEntries(actions), catalog).progress;
}

export function readProgress(session: Session, childId: string, catalog: ProgressCatalog): Progress {
  return applyPendingActions(
    readServerProgress(session, childId),
    readPendingActions(session, childId),
    catalog,
  );
}

/** Takes effect on this device at once, and reaches the server when it can. */
export function recordChange(session: Session, childId: string, change: ProgressChange): void {
  const actions = appendAction(
    readPendingActions(session, childId),
    change,
    readServerProgress(session, childId),
    readDeviceClock(session),
  );
  enqueueActions(session, childId, actions);
}

/** Returns the bead that finishing this lesson earned, or null. */
export function markLessonDone(
  session: Session,
  childId: string,
  lesson: Lesson,
  catalog: ProgressCatalog,
): BeadKey | null {
  const { beadKey } = lesson;
  const isBeadEarned = (): boolean =>
    beadKey !== null && readProgress(session, childId, catalog).beads[beadKey].state === 'earned';
  const wasBeadEarned = isBeadEarned();
  recordChange(session, childId, { kind: 'done', lessonId: lesson.id });
  return !wasBeadEarned && isBeadEarned() ? beadKey : null;
}

/** Calls `onChange` whenever the result of `readProgress` may have changed. */
export function subscribeToProgress({ store }: Session, onChange: () => void): Unsubscribe {
  return store.subscribe((collectionName) => {
    if (collectionName === serverProgressCollection.name || collectionName === OUTBOX_COLLECTION_NAME)
      onChange();
  });
}
