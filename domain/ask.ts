import * as z from 'zod';
import { idSchema } from './ids';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 600;
export const MAX_LINKED_LESSON_COUNT = 3;
export const DAILY_QUESTION_LIMIT = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

export const questionTextSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

export const askQuestionRequestSchema = z.object({
  text: questionTextSchema,
  childId: idSchema.nullish(),
  /** A repeat with the same id returns the stored answer and does not count against the quota. */
  questionId: idSchema.nullish(),
});

export type AskQuestionRequest = z.infer<typeof askQuestionRequestSchema>;

export interface Answer {
  kind: 'lesson' | 'noMatch' | 'emergency';
  answer: string;
  /** Best match first. Empty unless `kind` is `lesson`. */
  lessonIds: string[];
  /** True when the best lesson was locked, so that `answer` holds only its aim and safety note. */
  isPreview: boolean;
}

export const EMERGENCY_ANSWER: Answer = {
  kind: 'emergency',
  answer:
    'This may be an emergency. Call emergency services now and do what the call handler says. ' +
    'Get your child out of the water and stay with them.',
  lessonIds: [],
  isPreview: false,
};

/** The document `users/{userId}/questions/{id}`, and the response of `askQuestion`. */
export interface Question extends Answer {
  id: string;
  childId: string | null;
  text: string;
  createdAt: number;
}

/** The document `users/{userId}/quotas/questions`. */
export interface QuestionQuota {
  /** The UTC date, as `YYYY-MM-DD`, on which `questionIds` were asked. */
  day: string;
  questionIds: string[];
}

function formatUtcDay(nowMs: number): string {
  return new Date(nowMs).toISOString().slice(0, 10);
}

/** A stored day that is ahead of `nowMs` stays current, so that a slow clock cannot reset the quota. */
function getCurrentQuota(quota: QuestionQuota | undefined, nowMs: number): QuestionQuota {
  const day = formatUtcDay(nowMs);
  return quota && quota.day >= day ? quota : { day, questionIds: [] };
}

export function countRemainingQuestions(quota: QuestionQuota | undefined, nowMs: number): number {
  return Math.max(0, DAILY_QUESTION_LIMIT - getCurrentQuota(quota, nowMs).questionIds.length);
}

/** Returns the quota with `questionId` counted once, or null when the day's limit has been reached. */
export function countQuestion(
  quota: QuestionQuota | undefined,
  questionId: string,
  nowMs: number,
): QuestionQuota | null {
  const { day, questionIds } = getCurrentQuota(quota, nowMs);
  if (questionIds.includes(questionId)) return { day, questionIds };
  return questionIds.length < DAILY_QUESTION_LIMIT
    ? { day, questionIds: [...questionIds, questionId] }
    : null;
}

/** Returns the next midnight UTC. */
export function getQuotaResetTime(nowMs: number): number {
  return (Math.floor(nowMs / DAY_MS) + 1) * DAY_MS;
}
