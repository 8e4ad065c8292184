import { findSubscription, hasActiveSubscription, hasCourseAccess, type Entitlement } from '@domain/access';
import { useCallback, useEffect, useState } from 'react';
import { subscribeToResume } from '@/services/network/connectivity';
import { getServerTime, useSession } from '@/services/session';
import { useDocuments } from '@/services/store';
import { combineUnsubscribes } from '@/services/unsubscribe';
import { entitlementsCollection } from '../collections';

/** setTimeout overflows after about 24 days. */
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

export function useEntitlements(): Entitlement[] {
  return useDocuments(entitlementsCollection);
}

/** Returns a time to check access against. It advances when the subscription expires, so the lock returns. */
function useAccessTime(entitlements: Entitlement[]): number {
  const session = useSession();
  const [accessTime, setAccessTime] = useState(() => getServerTime(session));
  const expiresAt = findSubscription(entitlements)?.expiresAt ?? 0;

  useEffect(() => {
    if (expiresAt <= accessTime) return;
    const advanceTime = (): void => setAccessTime(getServerTime(session));
    const timer = setTimeout(
      advanceTime,
      Math.min(expiresAt - getServerTime(session) + 1, MAX_TIMER_DELAY_MS),
    );
    // Timers do not run in the background.
    return combineUnsubscribes(() => clearTimeout(timer), subscribeToResume(advanceTime));
  }, [session, accessTime, expiresAt]);

  return accessTime;
}

export function useHasCourseAccess(): (courseId: string) => boolean {
  const entitlements = useEntitlements();
  const accessTime = useAccessTime(entitlements);
  return useCallback(
    (courseId) => hasCourseAccess(entitlements, courseId, accessTime),
    [entitlements, accessTime],
  );
}

export function useHasActiveSubscription(): boolean {
  const entitlements = useEntitlements();
  return hasActiveSubscription(entitlements, useAccessTime(entitlements));
}
