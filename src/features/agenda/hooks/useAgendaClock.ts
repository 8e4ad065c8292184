import { getNextTransitionTime, type AgendaEvent } from '@domain/agenda';
import { useEffect, useState } from 'react';
import { subscribeToResume } from '@/services/network/connectivity';

/** Bounds the delay with which a new day or a changed device clock shows. */
const MAX_TICK_INTERVAL_MS = 60_000;

/** Returns the current time, and renders again whenever one of `events` changes its state. */
export function useAgendaClock(events: AgendaEvent[]): number {
  const [now, setNow] = useState(Date.now);
  const nextTickTime = Math.min(getNextTransitionTime(events, now), now + MAX_TICK_INTERVAL_MS);

  useEffect(() => {
    const delayMs = Math.min(Math.max(nextTickTime - Date.now(), 1), MAX_TICK_INTERVAL_MS);
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [now, nextTickTime]);

  // Timers do not run while the app is in the background.
  useEffect(() => subscribeToResume(() => setNow(Date.now())), []);

  return now;
}
