import type { Question, QuestionQuota } from '@domain/ask';
import { randomUUID } from 'node:crypto';

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: randomUUID(),
    childId: null,
    text: 'How do we blow bubbles?',
    kind: 'lesson',
    answer: 'Pretend to blow out candles.',
    lessonIds: ['bubbles'],
    isPreview: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildQuota(usedCount: number, nowMs = Date.now()): QuestionQuota {
  return {
    day: new Date(nowMs).toISOString().slice(0, 10),
    questionIds: Array.from({ length: usedCount }, (_, index) => `question-${index}`),
  };
}
