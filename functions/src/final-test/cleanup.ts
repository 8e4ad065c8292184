import type { DataCleanup } from '../shared/dataCleanup';
import { deleteQueryResults } from '../shared/deleteQueryResults';
import { getCertificatesCollection, getSubmissionRef, submissionsCollection } from './documents';

export const finalTestCleanup: DataCleanup = {
  async deleteChildData(userId, childId) {
    // The submission goes first, so that no verdict can add a certificate after the query.
    await getSubmissionRef(userId, childId).delete();
    await deleteQueryResults(getCertificatesCollection(userId).where('childId', '==', childId));
  },

  async deleteAccountData(userId) {
    await deleteQueryResults(submissionsCollection.where('userId', '==', userId));
  },
};
