import {
  closeThreadRequestSchema,
  getThreadPath,
  getThreadRole,
  markThreadReadRequestSchema,
  sendMessageRequestSchema,
  type CoachMessage,
  type CoachThread,
  type ThreadKey,
} from '@domain/coaching';
import { OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { requireUploadedMedia } from '../media/requireUploadedMedia';
import { createRefusal, defineMemberCallable, defineStaffCallable } from '../shared/defineCallable';
import { firestore } from '../shared/firestore';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';
import { storeMessage } from './storeMessage';

function updateThread(
  key: ThreadKey,
  computeFields: (thread: CoachThread) => Partial<CoachThread>,
): Promise<void> {
  const path = getThreadPath(key);
  return updateWithPrecondition<CoachThread, void>(firestore.doc(path), (thread) => {
    if (!thread) throw createRefusal('not-found', 'threadNotFound', `${path} does not exist`);
    return { data: computeFields(thread), result: undefined };
  });
}

export const sendCoachMessage = defineMemberCallable(
  sendMessageRequestSchema,
  async (request, caller): Promise<CoachMessage> => {
    const { userId, childId, media } = request;
    const senderRole = getThreadRole(request, caller.userId);
    if (senderRole === 'staff' && !caller.isStaff) {
      throw createRefusal(
        'permission-denied',
        'notStaff',
        `User ${caller.userId} may not write to user ${userId}`,
      );
    }
    if (media)
      await requireUploadedMedia(media.mediaId, { purpose: 'coaching', userId, childId }, media.kind);
    return storeMessage({
      ...request,
      senderRole,
      senderName: caller.profile.displayName,
      createdAt: Date.now(),
    });
  },
  OBJECT_STORAGE_OPTIONS,
);

/** The request counts the replies that were shown, so that one which arrives meanwhile stays unread. */
export const markCoachThreadRead = defineMemberCallable(
  markThreadReadRequestSchema,
  ({ childId, readReplyCount }, { userId }) =>
    updateThread({ userId, childId }, (thread) => ({
      readReplyCount: Math.max(thread.readReplyCount, Math.min(readReplyCount, thread.replyCount)),
    })),
);

export const closeCoachThread = defineStaffCallable(closeThreadRequestSchema, (request) =>
  updateThread(request, ({ messageCount }) => {
    if (messageCount !== request.messageCount) {
      const message = `messageCount is ${messageCount}, received ${request.messageCount}`;
      throw createRefusal('failed-precondition', 'threadChanged', message);
    }
    const closedAt = Date.now();
    return { status: 'closed', statusChangedAt: closedAt, updatedAt: closedAt };
  }),
);
