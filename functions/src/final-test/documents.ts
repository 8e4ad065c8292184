import { getSubmissionId, isPending, type TestSubmission } from '@domain/finalTest';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { createRefusal } from '../shared/defineCallable';
import { firestore, getUserRef } from '../shared/firestore';

export const submissionsCollection = firestore.collection('testSubmissions');

export function getSubmissionRef(userId: string, childId: string): DocumentReference {
  return submissionsCollection.doc(getSubmissionId(userId, childId));
}

export function getCertificatesCollection(userId: string): CollectionReference {
  return getUserRef(userId).collection('certificates');
}

/** Refuses the request if the attempt has a verdict, was superseded or was deleted with its child. */
export function requirePendingAttempt(
  submission: TestSubmission | undefined,
  attemptId: string,
): TestSubmission {
  if (submission?.attemptId !== attemptId || !isPending(submission.status)) {
    throw createRefusal(
      'failed-precondition',
      'notPending',
      `attemptId ${attemptId} is not awaiting a verdict`,
    );
  }
  return submission;
}
