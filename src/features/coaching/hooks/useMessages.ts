import { getThreadId, takeConsecutiveMessages, type CoachMessage, type ThreadKey } from '@domain/coaching';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOutboxEntries } from '@/services/outbox';
import { useSession } from '@/services/session';
import { useDocuments } from '@/services/store';
import {
  fetchMessagesBefore,
  MESSAGE_PAGE_SIZE,
  messagesCollection,
  mirrorNewestMessages,
  sendMessageOperation,
  type UnsentMessage,
} from '../messages';

export interface ThreadMessages {
  /** Newest first. */
  sentMessages: CoachMessage[];
  /** Newest first. */
  unsentMessages: UnsentMessage[];
  earlierPage: { isAvailable: boolean; isLoading: boolean; isError: boolean; loadMessages: () => void };
}

/** Keeps the newest page live, and loads earlier pages on request. */
export function useMessages({ userId, childId }: ThreadKey): ThreadMessages {
  const session = useSession();
  const threadId = getThreadId({ userId, childId });
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const storedMessages = useDocuments(messagesCollection, { groupKey: threadId, order: 'desc', limit });
  const sentMessages = takeConsecutiveMessages(storedMessages);
  const oldestMessage = sentMessages.at(-1);
  const unsentMessages = useOutboxEntries(sendMessageOperation)
    .filter(
      ({ payload }) => getThreadId(payload) === threadId && !sentMessages.some(({ id }) => id === payload.id),
    )
    .reverse();
  const pageFetch = useMutation({
    mutationFn: (message: CoachMessage) => fetchMessagesBefore(session, message),
  });

  useEffect(() => mirrorNewestMessages(session, { userId, childId }), [session, userId, childId]);

  const isAvailable = oldestMessage !== undefined && oldestMessage.sequence > 1;
  function loadMessages(): void {
    if (!isAvailable || pageFetch.isPending) return;
    // Raising the limit first shows a page that is already on the device without waiting for the server.
    setLimit(sentMessages.length + MESSAGE_PAGE_SIZE);
    pageFetch.mutate(oldestMessage);
  }

  return {
    sentMessages,
    unsentMessages,
    earlierPage: { isAvailable, isLoading: pageFetch.isPending, isError: pageFetch.isError, loadMessages },
  };
}
