import { mapBeads, type BeadStatus } from '../beads';
import { findLesson, getBeadLessons, type Catalog, type Lesson } from '../catalog';
import { unlockStamps } from '../stamps';
import type { LessonProgress, Progress, ProgressEntry } from './types';

export type ProgressCatalog = Pick<Catalog, 'lessons' | 'stamps'>;

const EMPTY_BEAD: BeadStatus = { state: 'empty', earnedAt: null };

const UNOPENED_LESSON: LessonProgress = {
  openedAt: null,
  positionSec: 0,
  positionUpdatedAt: null,
  done: false,
  doneUpdatedAt: null,
};

export const EMPTY_PROGRESS: Progress = {
  revision: 0,
  lessons: {},
  beads: mapBeads(() => EMPTY_BEAD),
  stamps: {},
};

export function getLessonProgress(progress: Pick<Progress, 'lessons'>, lessonId: string): LessonProgress {
  return progress.lessons[lessonId] ?? UNOPENED_LESSON;
}

export function getEntryTime({ openedAt, position, completion }: ProgressEntry): number {
  return Math.max(openedAt ?? 0, position?.updatedAt ?? 0, completion?.updatedAt ?? 0);
}

/** The newest value wins. At equal times the greater value wins, so that delivery order never matters. */
function isNewer(time: number, value: number, currentTime: number | null, currentValue: number): boolean {
  return currentTime === null || time > currentTime || (time === currentTime && value > currentValue);
}

/** Returns `current` itself when the entry changes nothing. */
function mergeLesson(current: LessonProgress, entry: ProgressEntry, lesson: Lesson): LessonProgress {
  const { openedAt, position, completion } = entry;
  let merged = current;
  if (openedAt !== undefined && isNewer(openedAt, 0, current.openedAt, 0)) {
    merged = { ...merged, openedAt };
  }
  if (position) {
    const positionSec = Math.min(Math.floor(position.positionSec), lesson.durationSec);
    if (isNewer(position.updatedAt, positionSec, current.positionUpdatedAt, current.positionSec)) {
      merged = { ...merged, positionSec, positionUpdatedAt: position.updatedAt };
    }
  }
  if (
    completion &&
    isNewer(completion.updatedAt, Number(completion.done), current.doneUpdatedAt, Number(current.done))
  ) {
    merged = { ...merged, done: completion.done, doneUpdatedAt: completion.updatedAt };
  }
  return merged;
}

function computeBead(progress: Progress, beadLessons: Lesson[]): BeadStatus {
  const lessons = beadLessons.map((lesson) => getLessonProgress(progress, lesson.id));
  if (lessons.length > 0 && lessons.every((lesson) => lesson.done)) {
    return { state: 'earned', earnedAt: Math.max(...lessons.map((lesson) => lesson.doneUpdatedAt ?? 0)) };
  }
  const hasStarted = beadLessons.some((lesson) => lesson.id in progress.lessons);
  return hasStarted ? { state: 'inProgress', earnedAt: null } : EMPTY_BEAD;
}

/** An earned bead is not recomputed, so that publishing a new lesson never takes it back. */
function awardBeadsAndStamps(progress: Progress, catalog: ProgressCatalog): Progress {
  const beads = mapBeads((key) =>
    progress.beads[key].state === 'earned'
      ? progress.beads[key]
      : computeBead(progress, getBeadLessons(catalog, key)),
  );
  const latestEarnedAt = Math.max(...Object.values(beads).map((bead) => bead.earnedAt ?? 0));
  return {
    ...progress,
    beads,
    stamps: unlockStamps(progress.stamps, catalog.stamps, { beads }, latestEarnedAt),
  };
}

/** Returns `progress` itself when the entry changes nothing. */
function applyEntry(progress: Progress, entry: ProgressEntry, catalog: ProgressCatalog): Progress {
  const lesson = findLesson(catalog, entry.lessonId);
  if (!lesson) return progress;
  const current = getLessonProgress(progress, lesson.id);
  const merged = mergeLesson(current, entry, lesson);
  if (merged === current) return progress;

  const isUndo = current.done && !merged.done;
  const beads =
    isUndo && lesson.beadKey ? { ...progress.beads, [lesson.beadKey]: EMPTY_BEAD } : progress.beads;
  const updated = { ...progress, lessons: { ...progress.lessons, [lesson.id]: merged }, beads };
  // A bead that a later entry takes back must still unlock its stamp.
  return merged.done && !current.done ? awardBeadsAndStamps(updated, catalog) : updated;
}

/** Applies `entries` from oldest to newest, then awards beads and stamps. Runs on the device and the server. */
export function mergeProgress(
  progress: Progress,
  entries: ProgressEntry[],
  catalog: ProgressCatalog,
): { progress: Progress; appliedEntries: Set<ProgressEntry> } {
  const appliedEntries = new Set<ProgressEntry>();
  let merged = progress;
  for (const entry of [...entries].sort((first, second) => getEntryTime(first) - getEntryTime(second))) {
    const updated = applyEntry(merged, entry, catalog);
    if (updated !== merged) appliedEntries.add(entry);
    merged = updated;
  }
  return { progress: awardBeadsAndStamps(merged, catalog), appliedEntries };
}
