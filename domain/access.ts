export type SubscriptionKind = 'subscriptionMonthly' | 'subscriptionYearly' | 'subscriptionPremium';

export interface Entitlement {
  id: string;
  kind: SubscriptionKind | 'course';
  courseId?: string | null;
  /** Epoch milliseconds; a Timestamp in Firestore. Course entitlements never expire. */
  expiresAt?: number | null;
  source: 'store' | 'website';
}

export const SUBSCRIPTION_ENTITLEMENT_ID = 'subscription';

export function getCourseEntitlementId(courseId: string): string {
  return `course_${courseId}`;
}

export function findSubscription(entitlements: Entitlement[]): Entitlement | undefined {
  return entitlements.find((entitlement) => entitlement.id === SUBSCRIPTION_ENTITLEMENT_ID);
}

export function hasActiveSubscription(entitlements: Entitlement[], nowMs: number): boolean {
  return (findSubscription(entitlements)?.expiresAt ?? 0) > nowMs;
}

export function isCourseOwned(entitlements: Entitlement[], courseId: string): boolean {
  return entitlements.some((entitlement) => entitlement.id === getCourseEntitlementId(courseId));
}

export function hasCourseAccess(entitlements: Entitlement[], courseId: string, nowMs: number): boolean {
  return isCourseOwned(entitlements, courseId) || hasActiveSubscription(entitlements, nowMs);
}
