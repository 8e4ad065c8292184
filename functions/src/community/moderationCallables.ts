import {
  addReport,
  moderateRequestSchema,
  reportRequestSchema,
  UNREPORTED,
  type ContributionKey,
  type ModerationState,
} from '@domain/community';
import type { Transaction } from 'firebase-admin/firestore';
import { OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { createRefusal, defineMemberCallable, defineStaffCallable } from '../shared/defineCallable';
import { firestore } from '../shared/firestore';
import {
  changeCommentCount,
  createUnavailableRefusal,
  findContribution,
  getContributionRef,
  getReportRef,
} from './documents';
import { removeContribution } from './removeContribution';

function writeModerationState(
  transaction: Transaction,
  key: ContributionKey,
  previous: ModerationState,
  next: ModerationState,
): void {
  transaction.update(getContributionRef(key), { ...next });
  if (key.commentId && next.hidden !== previous.hidden) {
    changeCommentCount(transaction, key.postId, next.hidden ? -1 : 1);
  }
}

export const reportContribution = defineMemberCallable(
  reportRequestSchema,
  ({ reason, ...key }, { userId }): Promise<void> =>
    firestore.runTransaction(async (transaction) => {
      const contribution = await findContribution(transaction, key);
      if (!contribution) throw createUnavailableRefusal(key);
      if (contribution.userId === userId) {
        throw createRefusal(
          'failed-precondition',
          'ownContribution',
          `User ${userId} wrote ${contribution.id}`,
        );
      }
      const reportRef = getReportRef(key, userId);
      if (contribution.hidden || (await transaction.get(reportRef)).exists) return;

      const createdAt = Date.now();
      const { postId, commentId = null } = key;
      transaction.create(reportRef, { postId, commentId, reporterId: userId, reason, createdAt });
      writeModerationState(transaction, key, contribution, addReport(contribution, reason, createdAt));
    }),
);

/** The report documents stay, so the same members cannot hide it again. */
function restoreContribution(key: ContributionKey): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const contribution = await findContribution(transaction, key);
    if (!contribution) throw createUnavailableRefusal(key);
    writeModerationState(transaction, key, contribution, UNREPORTED);
  });
}

export const moderateContribution = defineStaffCallable(
  moderateRequestSchema,
  ({ verdict, ...key }): Promise<void> =>
    verdict === 'restore' ? restoreContribution(key) : removeContribution(key),
  OBJECT_STORAGE_OPTIONS,
);
