import { countUnreadReplies, getThreadId, type CoachThread, type ThreadKey } from '@domain/coaching';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '@/services/session';
import { useDocument, useIsSynced } from '@/services/store';
import { markThreadRead, threadsCollection } from '../threads';

/**
 * Returns undefined while loading, and null before the first message.
 * Marks the thread read once its newest message, `shownSequence`, is on screen.
 */
export function useFamilyThread(key: ThreadKey, shownSequence: number): CoachThread | null | undefined {
  const session = useSession();
  const isFocused = useIsFocused();
  const isSynced = useIsSynced(threadsCollection.name);
  const thread = useDocument(threadsCollection, getThreadId(key));

  useEffect(() => {
    const isShown = isFocused && thread !== null && shownSequence >= thread.messageCount;
    if (isShown && countUnreadReplies(thread) > 0) markThreadRead(session, thread);
  }, [session, isFocused, thread, shownSequence]);

  return thread ?? (isSynced ? null : undefined);
}
