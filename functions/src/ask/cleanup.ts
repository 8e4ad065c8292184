import type { DataCleanup } from '../shared/dataCleanup';
import { deleteQueryResults } from '../shared/deleteQueryResults';
import { getUserRef } from '../shared/firestore';

export const askCleanup: DataCleanup = {
  async deleteChildData(userId, childId) {
    await deleteQueryResults(getUserRef(userId).collection('questions').where('childId', '==', childId));
  },
};
