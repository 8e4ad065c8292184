import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { subscribeToResume } from '@/services/network/connectivity';
import { getServerTime, useSession } from '@/services/session';

/** Returns the server time at which the parent last came to the screen. A tab stays mounted for days. */
export function useVisitTime(): number {
  const session = useSession();
  const [visitTime, setVisitTime] = useState(() => getServerTime(session));

  useFocusEffect(
    useCallback(() => {
      const updateVisitTime = (): void => setVisitTime(getServerTime(session));
      updateVisitTime();
      return subscribeToResume(updateVisitTime);
    }, [session]),
  );

  return visitTime;
}
