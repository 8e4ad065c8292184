import {
  getMessagesPath,
  getThreadPath,
  THREADS_PATH,
  type CoachThread,
  type ThreadKey,
} from '@domain/coaching';
import type { DataCleanup } from '../shared/dataCleanup';
import { firestore, readDocument } from '../shared/firestore';

/** The thread goes last, so that a repeat after a failure still finds its messages. */
async function deleteThread(key: ThreadKey): Promise<void> {
  await firestore.recursiveDelete(firestore.collection(getMessagesPath(key)));
  await firestore.doc(getThreadPath(key)).delete();
}

export const coachingCleanup: DataCleanup = {
  deleteChildData: (userId, childId) => deleteThread({ userId, childId }),
  async deleteAccountData(userId) {
    const threads = await firestore.collection(THREADS_PATH).where('userId', '==', userId).get();
    await Promise.all(threads.docs.map(readDocument<CoachThread>).map(deleteThread));
  },
};
