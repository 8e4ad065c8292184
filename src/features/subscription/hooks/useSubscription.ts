import { findSubscription, type SubscriptionKind } from '@domain/access';
import { useEntitlements, useHasActiveSubscription } from '@/features/catalog';

export interface Subscription {
  kind: SubscriptionKind;
  expiresAt: number;
  isActive: boolean;
}

/** Returns null for an account that has never subscribed. */
export function useSubscription(): Subscription | null {
  const entitlement = findSubscription(useEntitlements());
  const isActive = useHasActiveSubscription();
  if (!entitlement?.expiresAt || entitlement.kind === 'course') return null;
  return { kind: entitlement.kind, expiresAt: entitlement.expiresAt, isActive };
}
