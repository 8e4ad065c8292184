import type { Entitlement } from '@domain/access';
import type { Tier } from '@domain/catalog';
import type { Billing, Product, PurchaseOutcome } from '@/services/billing/billing';

const TIERS: Tier[] = [
  { id: 'monthly', price: { amount: 9.99, currency: 'EUR' } },
  { id: 'yearly', price: { amount: 79.99, currency: 'EUR' } },
];

export interface FakeBilling extends Billing {
  /** What `buy` does. With `failed` it rejects. */
  outcome: PurchaseOutcome | 'failed';
  /** Every product that `buy` was called with. */
  requestedProducts: Product[];
  /** What `restore` and `getEntitlements` return. */
  entitlements: Entitlement[];
}

/** Like every Billing, it grants no access: an entitlement has to come from the backend. */
export function createFakeBilling(): FakeBilling {
  const billing: FakeBilling = {
    outcome: 'purchased',
    requestedProducts: [],
    entitlements: [],
    getTiers: async () => TIERS,
    async buy(product) {
      billing.requestedProducts.push(product);
      if (billing.outcome === 'failed') throw new Error('The fake purchase has outcome "failed"');
      return billing.outcome;
    },
    restore: async () => billing.entitlements,
    getEntitlements: async () => billing.entitlements,
  };
  return billing;
}
