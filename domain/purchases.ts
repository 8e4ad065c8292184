import {
  getCourseEntitlementId,
  SUBSCRIPTION_ENTITLEMENT_ID,
  type Entitlement,
  type SubscriptionKind,
} from './access';

interface PurchaseState {
  /** The course id, or the website's subscription id. */
  id: string;
  /** When the website recorded this state, in epoch milliseconds. */
  occurredAt: number;
  /** True after a refund or the end of a subscription. */
  isEnded: boolean;
}

interface CoursePurchase extends PurchaseState {
  kind: 'course';
}

interface SubscriptionPurchase extends PurchaseState {
  kind: SubscriptionKind;
  expiresAt: number;
}

export type Purchase = CoursePurchase | SubscriptionPurchase;

function isSubscription(purchase: Purchase): purchase is SubscriptionPurchase {
  return purchase.kind !== 'course';
}

function isSamePurchase(first: Purchase, second: Purchase): boolean {
  return first.id === second.id && isSubscription(first) === isSubscription(second);
}

function compareExpiry(first: Purchase, second: Purchase): number {
  if (!isSubscription(first) || !isSubscription(second)) return 0;
  return first.expiresAt - second.expiresAt || first.kind.localeCompare(second.kind);
}

/** A total order, so that the delivery order never decides between states with equal `occurredAt`. */
function compareRecency(first: Purchase, second: Purchase): number {
  return (
    first.occurredAt - second.occurredAt ||
    Number(first.isEnded) - Number(second.isEnded) ||
    compareExpiry(first, second)
  );
}

/** Keeps the newest state of each purchase. Idempotent, and independent of the order of calls. */
export function mergePurchase(purchases: Purchase[], incoming: Purchase): Purchase[] {
  const stored = purchases.find((purchase) => isSamePurchase(purchase, incoming));
  if (stored && compareRecency(stored, incoming) >= 0) return purchases;
  return [...purchases.filter((purchase) => purchase !== stored), incoming];
}

export function getPurchaseEntitlementId(purchase: Purchase): string {
  return isSubscription(purchase) ? SUBSCRIPTION_ENTITLEMENT_ID : getCourseEntitlementId(purchase.id);
}

/** Returns what `purchases` grant under `entitlementId`. Of several subscriptions, the last to expire counts. */
export function deriveEntitlement(purchases: Purchase[], entitlementId: string): Entitlement | null {
  const purchase = purchases
    .filter((candidate) => getPurchaseEntitlementId(candidate) === entitlementId)
    .sort(compareExpiry)
    .pop();
  if (!purchase) return null;

  const entitlement = { id: entitlementId, kind: purchase.kind, source: 'website' } as const;
  if (isSubscription(purchase)) return { ...entitlement, courseId: null, expiresAt: purchase.expiresAt };
  return purchase.isEnded ? null : { ...entitlement, courseId: purchase.id, expiresAt: null };
}
