import {
  convertActionsToEntries,
  correctActionTimes,
  type DeviceClock,
  type EntryOutcome,
  type ProgressAction,
  type SaveProgressRequest,
  type SaveProgressResponse,
} from '@domain/progress';
import { t } from 'i18next';
import { BackendError } from '@/services/backend/BackendError';
import type { OutboxOperation } from '@/services/outbox';
import { serverClockOffsetSetting, type Session } from '@/services/session';
import { readSetting, writeSetting, type Setting } from '@/services/store';
import { showRefusedChangeToast, showToast } from '@/services/toast';
import { storeServerProgress } from './collections';

const CLOCK_TOLERANCE_MS = 2000;
const SAVE_TIMEOUT_MS = 20_000;

const isClockCheckedSetting: Setting<boolean> = { name: 'isClockChecked', defaultValue: false };

export interface PendingProgress {
  childId: string;
  actions: ProgressAction[];
}

export function readDeviceClock({ store }: Session): DeviceClock {
  return { deviceTime: Date.now(), clockOffsetMs: readSetting(store, serverClockOffsetSetting) };
}

export function readPendingActions({ outbox }: Session, childId: string): ProgressAction[] {
  return outbox.find(saveProgressOperation, childId)?.payload.actions ?? [];
}

export function enqueueActions({ outbox }: Session, childId: string, actions: ProgressAction[]): void {
  outbox.enqueue(saveProgressOperation, { documentId: childId, childId }, { childId, actions });
}

/** The server read its clock between `sentAt` and now. The offset changes only if it contradicts that. */
function learnClockOffset({ store }: Session, sentAt: number, serverTime: number): void {
  const storedOffsetMs = readSetting(store, serverClockOffsetSetting);
  const minimumOffsetMs = serverTime - Date.now();
  const maximumOffsetMs = serverTime - sentAt;
  const isConsistent =
    storedOffsetMs >= minimumOffsetMs - CLOCK_TOLERANCE_MS &&
    storedOffsetMs <= maximumOffsetMs + CLOCK_TOLERANCE_MS;
  if (!isConsistent) writeSetting(store, serverClockOffsetSetting, minimumOffsetMs);
  if (!readSetting(store, isClockCheckedSetting)) writeSetting(store, isClockCheckedSetting, true);
}

async function sendEntries(session: Session, request: SaveProgressRequest): Promise<EntryOutcome[]> {
  const sentAt = Date.now();
  const { progress, outcomes, serverTime } =
    await session.services.backend.callFunction<SaveProgressResponse>('saveProgress', request, {
      timeoutMs: SAVE_TIMEOUT_MS,
    });
  // Without an entry, the child or the account was deleted while the request was under way.
  if (session.outbox.find(saveProgressOperation, request.childId)) {
    session.store.runTransaction(() => {
      storeServerProgress(session, request.childId, progress);
      learnClockOffset(session, sentAt, serverTime);
    });
  }
  return outcomes;
}

/** Returns true if any time was corrected. The outbox then sends the replaced entry again. */
function correctPendingActions(session: Session, childId: string): boolean {
  const actions = readPendingActions(session, childId);
  const correctedActions = correctActionTimes(actions, readDeviceClock(session));
  const isCorrected = correctedActions.some((action, index) => action !== actions[index]);
  if (isCorrected) enqueueActions(session, childId, correctedActions);
  return isCorrected;
}

export const saveProgressOperation: OutboxOperation<PendingProgress> = {
  name: 'saveProgress',
  // Actions are not documents: the server's progress keeps updating beneath them.
  collection: { name: 'progressActions' },
  async send({ childId }, session) {
    // The server cannot detect a clock that is fast by less than the action's age, so it is checked first.
    if (!readSetting(session.store, isClockCheckedSetting))
      await sendEntries(session, { childId, entries: [] });
    if (correctPendingActions(session, childId)) return;

    const entries = convertActionsToEntries(readPendingActions(session, childId));
    const outcomes = await sendEntries(session, { childId, entries });
    if (correctPendingActions(session, childId)) return;
    if (outcomes.includes('futureDated'))
      throw new BackendError('aborted', `An entry for childId ${childId} is dated in the future`);
    if (outcomes.includes('locked')) showToast(t('progress.lessonLocked'), 'error');
  },
  onRefused(_pending, _session, error) {
    // Progress for a child whom the parent deleted is meant to be discarded.
    if (error.reason !== 'childDeleted') showRefusedChangeToast();
  },
};
