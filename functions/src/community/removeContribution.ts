import type { ContributionKey } from '@domain/community';
import { getMediaPrefix } from '@domain/media';
import { deleteObjectsByPrefix } from '../media/objectStorage';
import { deleteQueryResults } from '../shared/deleteQueryResults';
import { firestore } from '../shared/firestore';
import { changeCommentCount, findContribution, getContributionRef, getPostRef } from './documents';

/** The post is hidden first, so that it takes no new comment, and deleted last, so that a retry finds it. */
async function removePost(postId: string): Promise<void> {
  const postRef = getPostRef(postId);
  const post = await firestore.runTransaction(async (transaction) => {
    const current = await findContribution(transaction, { postId });
    if (current) transaction.update(postRef, { hidden: true });
    return current;
  });
  if (!post) return;

  await Promise.all([
    deleteObjectsByPrefix(getMediaPrefix({ purpose: 'post', userId: post.userId, postId })),
    deleteQueryResults(firestore.collection('reports').where('postId', '==', postId)),
    firestore.recursiveDelete(postRef.collection('comments')),
  ]);
  await postRef.delete();
}

async function removeComment(postId: string, commentId: string): Promise<void> {
  await deleteQueryResults(
    firestore.collection('reports').where('postId', '==', postId).where('commentId', '==', commentId),
  );
  await firestore.runTransaction(async (transaction) => {
    const comment = await findContribution(transaction, { postId, commentId });
    if (!comment) return;
    transaction.delete(getContributionRef({ postId, commentId }));
    if (!comment.hidden) changeCommentCount(transaction, postId, -1);
  });
}

/** Removes a comment, or a post with its photo and comments, and their reports. It is safe to repeat. */
export function removeContribution({ postId, commentId }: ContributionKey): Promise<void> {
  return commentId ? removeComment(postId, commentId) : removePost(postId);
}
