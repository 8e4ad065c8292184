import type { DataCleanup } from '../shared/dataCleanup';
import { deleteQueryResults } from '../shared/deleteQueryResults';
import { getAdventuresRef, getDeletedAdventuresRef } from './adventureCollections';

export const passportCleanup: DataCleanup = {
  async deleteChildData(userId, childId) {
    await deleteQueryResults(getAdventuresRef(userId).where('childId', '==', childId));
    await deleteQueryResults(getDeletedAdventuresRef(userId).where('childId', '==', childId));
  },
};
