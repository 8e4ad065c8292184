import { hasCourseAccess } from '@domain/access';
import {
  askQuestionRequestSchema,
  countQuestion,
  DAILY_QUESTION_LIMIT,
  EMERGENCY_ANSWER,
  type Answer,
  type Question,
  type QuestionQuota,
} from '@domain/ask';
import { isEmergency } from '@domain/emergency';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { createRefusal, defineMemberCallable } from '../shared/defineCallable';
import { getUserRef, readDocument } from '../shared/firestore';
import { loadEntitlements } from '../shared/loadEntitlements';
import { requireChild } from '../shared/requireChild';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';
import { answerFromCourse } from './answerFromCourse';
import { loadCourseIndex } from './loadCourseIndex';

function getQuestionRef(userId: string, questionId: string): DocumentReference {
  return getUserRef(userId).collection('questions').doc(questionId);
}

async function findAnswer(userId: string, text: string): Promise<Answer> {
  if (isEmergency(text)) return EMERGENCY_ANSWER;
  const [index, entitlements] = await Promise.all([loadCourseIndex(), loadEntitlements(userId)]);
  return answerFromCourse(index, text, (courseId) => hasCourseAccess(entitlements, courseId, Date.now()));
}

/** Returns false when the day's limit has been reached. */
function reserveQuota(userId: string, questionId: string): Promise<boolean> {
  const quotaRef = getUserRef(userId).collection('quotas').doc('questions');
  return updateWithPrecondition<QuestionQuota, boolean>(quotaRef, (quota) => {
    const data = countQuestion(quota, questionId, Date.now());
    return data ? { data, result: true } : { result: false };
  });
}

async function storeQuestion(userId: string, question: Question): Promise<void> {
  if (question.childId) await requireChild(userId, question.childId);
  if (!(await reserveQuota(userId, question.id))) {
    const message = `User ${userId} has asked ${DAILY_QUESTION_LIMIT} questions on this UTC day`;
    throw createRefusal('resource-exhausted', 'questionLimitReached', message);
  }
  await getQuestionRef(userId, question.id).set(question);
}

export const askQuestion = defineMemberCallable(
  askQuestionRequestSchema,
  async ({ text, childId, questionId }, { userId }): Promise<Question> => {
    const id = questionId ?? randomUUID();
    const storedQuestion = await getQuestionRef(userId, id).get();
    if (storedQuestion.exists) return readDocument<Question>(storedQuestion);

    // The answer comes first, so that a failure to find one costs no question.
    const answer = await findAnswer(userId, text);
    const question: Question = { id, childId: childId ?? null, text, ...answer, createdAt: Date.now() };
    try {
      await storeQuestion(userId, question);
    } catch (error) {
      // Nothing withholds emergency advice.
      if (answer.kind !== 'emergency') throw error;
      logger.warn(`Emergency question ${id} was answered but not stored`, error);
    }
    return question;
  },
  { memory: '512MiB' },
);
