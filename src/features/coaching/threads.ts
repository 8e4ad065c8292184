import { THREADS_PATH, type CoachThread, type MarkThreadReadRequest } from '@domain/coaching';
import type { OutboxOperation } from '@/services/outbox';
import type { Session } from '@/services/session';
import { mirrorQuery, type Collection } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';

/** The threads of the signed-in family. Staff read the others from the server. */
export const threadsCollection: Collection<CoachThread> = {
  name: 'coachThreads',
  getChildId: (thread) => thread.childId,
};

export const markThreadReadOperation: OutboxOperation<MarkThreadReadRequest> = {
  name: 'markCoachThreadRead',
  collection: threadsCollection,
  send: (payload, { services }) => services.backend.callFunction('markCoachThreadRead', payload),
  // The server refuses only for a deleted thread, which needs no message.
  onRefused: () => {},
};

export function markThreadRead({ store, outbox }: Session, thread: CoachThread): void {
  const { id, childId, replyCount: readReplyCount } = thread;
  store.runTransaction(() => {
    store.put(threadsCollection, { ...thread, readReplyCount });
    outbox.enqueue(markThreadReadOperation, { documentId: id, childId }, { childId, readReplyCount });
  });
}

export function startThreadsSync(session: Session): Unsubscribe {
  return mirrorQuery(session, threadsCollection, {
    path: THREADS_PATH,
    where: [['userId', '==', session.userId]],
  });
}
