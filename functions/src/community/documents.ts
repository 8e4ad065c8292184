import { UNREPORTED, type Contribution, type ContributionKey } from '@domain/community';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import { createRefusal, type Caller } from '../shared/defineCallable';
import { firestore, readDocument } from '../shared/firestore';

export function getPostRef(postId: string): DocumentReference {
  return firestore.collection('posts').doc(postId);
}

export function getContributionRef({ postId, commentId }: ContributionKey): DocumentReference {
  return commentId ? getPostRef(postId).collection('comments').doc(commentId) : getPostRef(postId);
}

/** One document per reporter and contribution. No client reads it, so reporters stay anonymous. */
export function getReportRef({ postId, commentId }: ContributionKey, reporterId: string): DocumentReference {
  return firestore.collection('reports').doc([postId, commentId ?? '', reporterId].join(':'));
}

export function buildContribution(id: string, text: string, author: Caller): Contribution {
  const { userId, isStaff, profile } = author;
  return {
    id,
    userId,
    displayName: profile.displayName,
    isStaff,
    text,
    createdAt: Date.now(),
    ...UNREPORTED,
  };
}

export async function findContribution<Item extends Contribution>(
  transaction: Transaction,
  key: ContributionKey,
): Promise<Item | null> {
  const snapshot = await transaction.get(getContributionRef(key));
  return snapshot.exists ? readDocument<Item>(snapshot) : null;
}

export function changeCommentCount(transaction: Transaction, postId: string, difference: 1 | -1): void {
  transaction.update(getPostRef(postId), { commentCount: FieldValue.increment(difference) });
}

export function createUnavailableRefusal(key: ContributionKey): HttpsError {
  const message = `${getContributionRef(key).path} is hidden or does not exist`;
  return createRefusal('not-found', 'contributionUnavailable', message);
}

export function assertAuthor(contribution: Contribution, userId: string): void {
  if (contribution.userId === userId) return;
  throw createRefusal('permission-denied', 'notAuthor', `User ${userId} did not write ${contribution.id}`);
}
