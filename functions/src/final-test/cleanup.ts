import type { DataCleanup } from '../shared/dataCleanup';
import { getCertificatesCollection, getSubmissionRef, submissionsCollection } from './documents';

export const finalTestCleanup: DataCleanup = {
  async deleteChildData(userId, childId) {
    // The submission goes first, so that no verdict can add a certificate after the query.
    await getSubmissionRef(userId, childId).delete();
    const certificates = await getCertificatesCollection(userId).where('childId', '==', childId).get();
    await Promise.all(certificates.docs.map((certificate) => certificate.ref.delete()));
  },

  async deleteAccountData(userId) {
    const submissions = await submissionsCollection.where('userId', '==', userId).get();
    await Promise.all(submissions.docs.map((submission) => submission.ref.delete()));
  },
};
