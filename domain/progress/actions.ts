import { getLessonProgress } from './merge';
import type { Progress, ProgressEntry } from './types';

export type ProgressChange =
  | { kind: 'open' | 'done' | 'undo'; lessonId: string }
  | { kind: 'position'; lessonId: string; positionSec: number };

/** A change that waits in the outbox. Its `updatedAt` is computed when it is sent, from the best known clock. */
export type ProgressAction = ProgressChange & {
  /** The device clock's reading when the parent acted. */
  deviceTime: number;
  /** The offset from the device clock to the server clock that was stored when the parent acted. */
  clockOffsetMs: number;
  /** The `updatedAt` of the server's value that the parent saw and replaced, or 0. */
  replacedTime: number;
};

export interface DeviceClock {
  deviceTime: number;
  clockOffsetMs: number;
}

function getReplacedTime(serverProgress: Progress, change: ProgressChange): number {
  const lesson = getLessonProgress(serverProgress, change.lessonId);
  if (change.kind === 'open') return lesson.openedAt ?? 0;
  return (change.kind === 'position' ? lesson.positionUpdatedAt : lesson.doneUpdatedAt) ?? 0;
}

/** Appends the change and drops the action that it repeats, so that at most four actions per lesson wait. */
export function appendAction(
  actions: ProgressAction[],
  change: ProgressChange,
  serverProgress: Progress,
  clock: DeviceClock,
): ProgressAction[] {
  const otherActions = actions.filter(
    ({ kind, lessonId }) => kind !== change.kind || lessonId !== change.lessonId,
  );
  return [...otherActions, { ...change, ...clock, replacedTime: getReplacedTime(serverProgress, change) }];
}

/** Restamps actions with the current offset, leaving none in the future. An action that is right is returned itself. */
export function correctActionTimes(actions: ProgressAction[], clock: DeviceClock): ProgressAction[] {
  const { deviceTime, clockOffsetMs } = clock;
  return actions.map((action) =>
    action.clockOffsetMs === clockOffsetMs && action.deviceTime <= deviceTime
      ? action
      : { ...action, deviceTime: Math.min(action.deviceTime, deviceTime), clockOffsetMs },
  );
}

function createEntry(action: ProgressAction, updatedAt: number): ProgressEntry {
  const { lessonId } = action;
  if (action.kind === 'open') return { lessonId, openedAt: updatedAt };
  if (action.kind === 'position')
    return { lessonId, position: { positionSec: action.positionSec, updatedAt } };
  return { lessonId, completion: { done: action.kind === 'done', updatedAt } };
}

/** Each entry is newer than the value it replaces and than the previous action, even if the clock ran backwards. */
export function convertActionsToEntries(actions: ProgressAction[]): ProgressEntry[] {
  let previousTime = 0;
  return actions.map((action) => {
    previousTime = Math.max(
      action.deviceTime + action.clockOffsetMs,
      action.replacedTime + 1,
      previousTime + 1,
    );
    return createEntry(action, previousTime);
  });
}
