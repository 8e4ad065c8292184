import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import type { Stamp } from './catalog';
import { idSchema } from './ids';
import { mediaIdSchema } from './media';
import type { StampUnlocks } from './stamps';

export const MAX_PLACE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 300;

const SAFE_INTEGER_DIGIT_COUNT = 16;

/** Each message is the key of a translation. */
const adventureDetailsSchema = z.object({
  photoId: z.string().min(1, 'photoRequired').pipe(mediaIdSchema),
  date: z.iso.date('dateInvalid'),
  place: z.string().trim().max(MAX_PLACE_LENGTH, 'placeTooLong'),
  note: z.string().trim().max(MAX_NOTE_LENGTH, 'noteTooLong'),
});

/** Only the form refuses a future date: the server knows neither the family's time zone nor its clock. */
export const adventureFormSchema = adventureDetailsSchema.extend({
  date: adventureDetailsSchema.shape.date.refine((date) => parseISO(date) <= new Date(), 'dateInFuture'),
});

export const adventureSchema = adventureDetailsSchema.extend({
  id: idSchema,
  childId: idSchema,
  createdAt: z.int().nonnegative(),
});

export const deleteAdventureRequestSchema = z.object({ adventureId: idSchema });

export type AdventureDetails = z.infer<typeof adventureDetailsSchema>;
/** The document `users/{userId}/adventures/{id}`. `place` and `note` may be empty. */
export type Adventure = z.infer<typeof adventureSchema>;

/** Sorts as text by date, and within one date by when the adventure was logged. */
export function getAdventureSortKey({ date, createdAt }: Adventure): string {
  return `${date}/${String(createdAt).padStart(SAFE_INTEGER_DIGIT_COUNT, '0')}`;
}

/** Puts the unlocked stamps first, in the order of unlocking. Locked stamps keep the published order. */
export function sortStamps(stamps: Stamp[], unlocks: StampUnlocks): Stamp[] {
  const getUnlockedAt = (stamp: Stamp): number => unlocks[stamp.id] ?? Number.MAX_SAFE_INTEGER;
  return [...stamps].sort((first, second) => getUnlockedAt(first) - getUnlockedAt(second));
}
