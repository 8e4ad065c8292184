import type { DataCleanup } from '../shared/dataCleanup';
import { getAdventuresRef, getDeletedAdventuresRef } from './adventureCollections';

export const passportCleanup: DataCleanup = {
  async deleteChildData(userId, childId) {
    for (const collectionRef of [getAdventuresRef(userId), getDeletedAdventuresRef(userId)]) {
      const { docs } = await collectionRef.where('childId', '==', childId).select().get();
      await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
    }
  },
};
