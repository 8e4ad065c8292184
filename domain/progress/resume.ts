import type { BeadKey } from '../beads';
import { getBeadLessons, type Catalog, type Lesson } from '../catalog';
import { getLessonProgress } from './merge';
import type { LessonProgress, Progress } from './types';

/** A video stopped this close to its end counts as finished. */
export const FINISHED_MARGIN_SEC = 2;

export interface ContinueTarget {
  lesson: Lesson;
  /** `first` before any activity, `resume` for a lesson under way, `next` after a lesson is done. */
  kind: 'first' | 'resume' | 'next';
  positionSec: number;
}

/** A finished video restarts from the beginning. */
export function getRestartedPositionSec(positionSec: number, durationSec: number): number {
  return positionSec >= durationSec - FINISHED_MARGIN_SEC ? 0 : positionSec;
}

export function getResumePositionSec(progress: Progress, lesson: Lesson): number {
  return getRestartedPositionSec(getLessonProgress(progress, lesson.id).positionSec, lesson.durationSec);
}

function getLastActivityTime({ openedAt, positionUpdatedAt, doneUpdatedAt }: LessonProgress): number {
  return Math.max(openedAt ?? 0, positionUpdatedAt ?? 0, doneUpdatedAt ?? 0);
}

/** Chooses the lesson for the continue card. Returns null when no accessible lesson remains to be done. */
export function findContinueTarget(
  catalog: Pick<Catalog, 'lessons'>,
  progress: Progress,
  hasAccess: (courseId: string) => boolean,
): ContinueTarget | null {
  const lessons = catalog.lessons.filter((lesson) => hasAccess(lesson.courseId));
  const activityTimes = lessons.map((lesson) => getLastActivityTime(getLessonProgress(progress, lesson.id)));
  const latestTime = Math.max(0, ...activityTimes);
  const latestIndex = Math.max(0, activityTimes.indexOf(latestTime));

  const candidates = [...lessons.slice(latestIndex), ...lessons.slice(0, latestIndex)];
  const lesson = candidates.find((candidate) => !getLessonProgress(progress, candidate.id).done);
  if (!lesson) return null;

  const positionSec = getResumePositionSec(progress, lesson);
  if (latestTime === 0) return { lesson, kind: 'first', positionSec };
  return { lesson, kind: lesson === candidates[0] || positionSec > 0 ? 'resume' : 'next', positionSec };
}

export function countDoneLessons(progress: Progress, lessons: Lesson[]): number {
  return lessons.filter((lesson) => getLessonProgress(progress, lesson.id).done).length;
}

/** Returns the share of the bead's lessons that are done, from 0 to 1. */
export function getBeadCompletion(
  catalog: Pick<Catalog, 'lessons'>,
  progress: Progress,
  beadKey: BeadKey,
): number {
  const lessons = getBeadLessons(catalog, beadKey);
  return lessons.length === 0 ? 0 : countDoneLessons(progress, lessons) / lessons.length;
}
