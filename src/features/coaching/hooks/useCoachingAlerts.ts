import { countUnreadReplies } from '@domain/coaching';
import { useOutboxEntries } from '@/services/outbox';
import { useSession } from '@/services/session';
import { useDocuments } from '@/services/store';
import { sendMessageOperation } from '../messages';
import { threadsCollection } from '../threads';

export function useUnreadReplyCount(): number {
  return useDocuments(threadsCollection).reduce((sum, thread) => sum + countUnreadReplies(thread), 0);
}

/** Returns the ids of the family's own children about whom a message failed to send. */
export function useFailedChildIds(): string[] {
  const { userId } = useSession();
  return useOutboxEntries(sendMessageOperation)
    .filter(({ status, payload }) => status === 'failed' && payload.userId === userId)
    .map(({ payload }) => payload.childId);
}
