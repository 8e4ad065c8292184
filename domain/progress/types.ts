import * as z from 'zod';
import type { BeadStatuses } from '../beads';
import { idSchema } from '../ids';
import type { StampUnlocks } from '../stamps';

export const MAX_ENTRY_COUNT = 2000;

export interface LessonProgress {
  openedAt: number | null;
  positionSec: number;
  positionUpdatedAt: number | null;
  done: boolean;
  doneUpdatedAt: number | null;
}

/** The document `users/{userId}/progress/{childId}`. */
export interface Progress {
  /** Raised by every server write, so that a device can discard a copy that arrives late. */
  revision: number;
  lessons: Record<string, LessonProgress>;
  beads: BeadStatuses;
  stamps: StampUnlocks;
}

const timeSchema = z.int().nonnegative();

const progressEntrySchema = z.object({
  lessonId: idSchema,
  openedAt: timeSchema.optional(),
  position: z.object({ positionSec: z.number().nonnegative(), updatedAt: timeSchema }).optional(),
  completion: z.object({ done: z.boolean(), updatedAt: timeSchema }).optional(),
});

export const saveProgressRequestSchema = z.object({
  childId: idSchema,
  entries: z.array(progressEntrySchema).max(MAX_ENTRY_COUNT),
});

export type ProgressEntry = z.infer<typeof progressEntrySchema>;
export type SaveProgressRequest = z.infer<typeof saveProgressRequestSchema>;
export type EntryOutcome = 'applied' | 'stale' | 'locked' | 'unknownLesson' | 'futureDated';

export interface SaveProgressResponse {
  progress: Progress;
  /** One outcome per entry, in the order of the request. */
  outcomes: EntryOutcome[];
  serverTime: number;
}
