import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

export const MAX_CHILD_NAME_LENGTH = 40;
export const ENVIRONMENTS = ['bath', 'pool', 'sea'] as const;

export type Environment = (typeof ENVIRONMENTS)[number];

/** Each message is the key of a translation. */
export const childDetailsSchema = z.object({
  name: z.string().trim().min(1, 'nameRequired').max(MAX_CHILD_NAME_LENGTH, 'nameTooLong'),
  birthDate: z.iso
    .date('birthDateInvalid')
    .refine((birthDate) => parseISO(birthDate) <= new Date(), 'birthDateInFuture')
    .nullable(),
  environment: z.enum(ENVIRONMENTS),
});

export type ChildDetails = z.infer<typeof childDetailsSchema>;

/** The document `users/{userId}/children/{id}`. */
export interface Child extends ChildDetails {
  id: string;
  userId: string;
  createdAt: number;
}

/** What remains of a deleted child, so that a late write cannot restore it. */
export interface DeletedChild {
  id: string;
  deletedAt: number;
}

export function isDeletedChild(child: Child | DeletedChild): child is DeletedChild {
  return 'deletedAt' in child;
}

export function getAgeInMonths(birthDate: string, now: Date): number {
  return Math.max(0, differenceInMonths(now, parseISO(birthDate)));
}

export function isBelowMinimumAge(
  child: Pick<Child, 'birthDate'>,
  minimumAgeMonths: number,
  now: Date,
): boolean {
  return child.birthDate ? getAgeInMonths(child.birthDate, now) < minimumAgeMonths : false;
}
