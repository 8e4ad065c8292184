import type { DataCleanup } from '../shared/dataCleanup';
import { getUserRef } from '../shared/firestore';

export const askCleanup: DataCleanup = {
  async deleteChildData(userId, childId) {
    const { docs } = await getUserRef(userId).collection('questions').where('childId', '==', childId).get();
    await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
  },
};
