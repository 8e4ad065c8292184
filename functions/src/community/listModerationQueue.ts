import type { Post, PostComment } from '@domain/community';
import type { Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import { defineStaffCallable } from '../shared/defineCallable';
import { firestore, readDocument } from '../shared/firestore';

/** Per kind. Later reports move up as staff work through the queue. */
const QUEUE_PAGE_SIZE = 50;

async function listFlagged(query: Query): Promise<(Post | PostComment)[]> {
  const { docs } = await query.where('flaggedAt', '>', 0).orderBy('flaggedAt').limit(QUEUE_PAGE_SIZE).get();
  return docs.map(readDocument<Post | PostComment>);
}

/** Returns reported posts and comments: hidden ones first, then by the time of the first report. */
export const listModerationQueue = defineStaffCallable(z.unknown(), async () => {
  const queues = await Promise.all(
    [firestore.collection('posts'), firestore.collectionGroup('comments')].map(listFlagged),
  );
  return queues
    .flat()
    .sort(
      (first, second) =>
        Number(second.hidden) - Number(first.hidden) || Number(first.flaggedAt) - Number(second.flaggedAt),
    );
});
