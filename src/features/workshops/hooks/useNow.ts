import { useEffect, useState } from 'react';
import { getServerTime, useSession } from '@/services/session';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the server's time, refreshed so that an open screen notices a passing deadline. */
export function useNow(): number {
  const session = useSession();
  const [now, setNow] = useState(() => getServerTime(session));
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime(session)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);
  return now;
}
