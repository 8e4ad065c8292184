import { firestore } from './admin';

import type { Certificate } from '@domain/certificates';
import type { Child } from '@domain/children';
import { getSubmissionId, type Assessment, type TestSubmission } from '@domain/finalTest';
import { finalTestCleanup } from '../../functions/src/final-test/cleanup';

export { uploadSampleClips, writeSubmission } from '../../dev/seed/writeSubmission';

export const PASS: Assessment = { verdict: 'passed', feedback: '' };
export const RETRY: Assessment = { verdict: 'needsRetry', feedback: 'Film the back float again.' };

export async function readSubmission(child: Child): Promise<TestSubmission | undefined> {
  const snapshot = await firestore.doc(`testSubmissions/${getSubmissionId(child.userId, child.id)}`).get();
  return snapshot.data() as TestSubmission | undefined;
}

export async function listCertificates(child: Child): Promise<Certificate[]> {
  const query = firestore.collection(`users/${child.userId}/certificates`).where('childId', '==', child.id);
  return (await query.get()).docs.map((snapshot) => snapshot.data() as Certificate);
}

/** The review queue is shared by all tests, so each removes what it added. */
export async function deleteSubmissions({ userId }: { userId: string }): Promise<void> {
  await finalTestCleanup.deleteAccountData?.(userId);
}
