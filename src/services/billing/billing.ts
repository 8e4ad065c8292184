import type { Entitlement } from '@domain/access';
import type { Tier } from '@domain/catalog';

export type Product = { kind: 'subscription'; tierId: Tier['id'] } | { kind: 'course'; courseId: string };

/** `pending` means paid, with the server's entitlement still to arrive. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface Billing {
  getTiers: () => Promise<Tier[]>;
  /** Rejects when the purchase fails. Only the server grants access. */
  buy: (product: Product) => Promise<PurchaseOutcome>;
  restore: () => Promise<Entitlement[]>;
  getEntitlements: () => Promise<Entitlement[]>;
}
