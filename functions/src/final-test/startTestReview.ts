import { attemptReferenceSchema, type TestSubmission } from '@domain/finalTest';
import { defineStaffCallable } from '../shared/defineCallable';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';
import { getSubmissionRef, requirePendingAttempt } from './documents';

/** Tells the family and other reviewers that the clips are being watched. It takes no lock. */
export const startTestReview = defineStaffCallable(attemptReferenceSchema, ({ userId, childId, attemptId }) =>
  updateWithPrecondition<TestSubmission, void>(getSubmissionRef(userId, childId), (stored) => {
    const { status } = requirePendingAttempt(stored, attemptId);
    return { data: status === 'submitted' ? { status: 'inReview' } : undefined, result: undefined };
  }),
);
