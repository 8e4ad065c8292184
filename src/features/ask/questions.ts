import type { Question, QuestionQuota } from '@domain/ask';
import type { Session } from '@/services/session';
import { mirrorDocument, mirrorQuery, type Collection } from '@/services/store';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';

export const HISTORY_PAGE_SIZE = 30;
export const QUOTA_DOCUMENT_ID = 'questions';

export const questionsCollection: Collection<Question> = {
  name: 'questions',
  getSortKey: (question) => question.createdAt,
  getChildId: (question) => question.childId,
};

export const quotasCollection: Collection<QuestionQuota & { id: string }> = { name: 'quotas' };

/** Copies the newest `limit` questions to the device. Older ones that it already has stay. */
export function mirrorQuestions(session: Session, limit: number): Unsubscribe {
  return mirrorQuery(
    session,
    questionsCollection,
    { path: `users/${session.userId}/questions`, orderBy: [['createdAt', 'desc']], limit },
    { isPartial: true },
  );
}

export function startAskSync(session: Session): Unsubscribe {
  return combineUnsubscribes(
    mirrorQuestions(session, HISTORY_PAGE_SIZE),
    mirrorDocument(session, quotasCollection, `users/${session.userId}/quotas/${QUOTA_DOCUMENT_ID}`),
  );
}
