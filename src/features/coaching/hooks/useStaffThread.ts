import { getThreadPath, type CoachThread, type ThreadKey } from '@domain/coaching';
import { useEffect, useState } from 'react';
import { useSession } from '@/services/session';
import { listenToDocument } from '@/services/store';
import { combineUnsubscribes } from '@/services/unsubscribe';
import { removeStoredMessages } from '../messages';

/**
 * Returns undefined while loading, and null once the family has deleted the child.
 * Another family's messages are removed from the device when the caller unmounts.
 */
export function useStaffThread({ userId, childId }: ThreadKey): CoachThread | null | undefined {
  const session = useSession();
  const [thread, setThread] = useState<CoachThread | null>();

  useEffect(() => {
    const key = { userId, childId };
    return combineUnsubscribes(listenToDocument<CoachThread>(session, getThreadPath(key), setThread), () =>
      removeStoredMessages(session, key),
    );
  }, [session, userId, childId]);

  return thread;
}
