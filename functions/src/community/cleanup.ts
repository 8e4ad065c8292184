import { getContributionKey, type Post, type PostComment } from '@domain/community';
import type { Query } from 'firebase-admin/firestore';
import type { DataCleanup } from '../shared/dataCleanup';
import { deleteQueryResults } from '../shared/deleteQueryResults';
import { firestore, readDocument } from '../shared/firestore';
import { removeContribution } from './removeContribution';

/** Sequential, because the comments of one post would contend for its `commentCount`. */
async function removeContributions(query: Query): Promise<void> {
  for (const snapshot of (await query.get()).docs) {
    await removeContribution(getContributionKey(readDocument<Post | PostComment>(snapshot)));
  }
}

export const communityCleanup: DataCleanup = {
  async deleteAccountData(userId) {
    await removeContributions(firestore.collection('posts').where('userId', '==', userId));
    await removeContributions(firestore.collectionGroup('comments').where('userId', '==', userId));
    await deleteQueryResults(firestore.collection('reports').where('reporterId', '==', userId));
    await deleteQueryResults(firestore.collectionGroup('blockedMembers').where('id', '==', userId));
  },
};
