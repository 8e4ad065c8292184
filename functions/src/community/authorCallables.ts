import {
  contributionKeySchema,
  createCommentRequestSchema,
  createPostRequestSchema,
  type Post,
  type PostComment,
} from '@domain/community';
import { OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { requireUploadedMedia } from '../media/requireUploadedMedia';
import { defineMemberCallable } from '../shared/defineCallable';
import { firestore, readDocument } from '../shared/firestore';
import {
  assertAuthor,
  buildContribution,
  changeCommentCount,
  createUnavailableRefusal,
  findContribution,
  getContributionRef,
  getPostRef,
} from './documents';
import { removeContribution } from './removeContribution';

/** A repeat with the same `postId` returns the stored post. */
export const createPost = defineMemberCallable(
  createPostRequestSchema,
  async ({ postId, text, photoId }, caller): Promise<Post> => {
    const { userId } = caller;
    if (photoId) await requireUploadedMedia(photoId, { purpose: 'post', userId, postId }, 'photo');

    return firestore.runTransaction(async (transaction) => {
      const storedPost = await findContribution<Post>(transaction, { postId });
      if (storedPost) {
        assertAuthor(storedPost, userId);
        return storedPost;
      }
      const post = { ...buildContribution(postId, text, caller), photoId: photoId ?? null, commentCount: 0 };
      transaction.create(getPostRef(postId), post);
      return post;
    });
  },
  OBJECT_STORAGE_OPTIONS,
);

/** A repeat with the same `commentId` returns the stored comment. */
export const createComment = defineMemberCallable(
  createCommentRequestSchema,
  ({ postId, commentId, text }, caller): Promise<PostComment> =>
    firestore.runTransaction(async (transaction) => {
      const post = await findContribution(transaction, { postId });
      if (!post || post.hidden) throw createUnavailableRefusal({ postId });
      const storedComment = await findContribution<PostComment>(transaction, { postId, commentId });
      if (storedComment) {
        assertAuthor(storedComment, caller.userId);
        return storedComment;
      }
      const comment = { ...buildContribution(commentId, text, caller), postId };
      transaction.create(getContributionRef({ postId, commentId }), comment);
      changeCommentCount(transaction, postId, 1);
      return comment;
    }),
);

export const deleteContribution = defineMemberCallable(
  contributionKeySchema,
  async (key, { userId }): Promise<void> => {
    const snapshot = await getContributionRef(key).get();
    if (!snapshot.exists) return;
    assertAuthor(readDocument(snapshot), userId);
    await removeContribution(key);
  },
  OBJECT_STORAGE_OPTIONS,
);
