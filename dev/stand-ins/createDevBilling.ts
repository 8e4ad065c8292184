import { BackendError } from '@/services/backend/BackendError';
import type { Billing, Product } from '@/services/billing/billing';
import {
  fetchEntitlements,
  requireUser,
  waitForEntitlement,
  type ServerAccess,
} from '@/services/billing/serverEntitlements';
import { createFakeBilling } from '../../test/fakes/createFakeBilling';
import type { CheckoutOutcome } from '../server/websiteRouter';

/** The fake's tiers and outcomes, with the dev server sending the signed event for a purchase. */
export function createDevBilling({ serverUrl, ...server }: ServerAccess & { serverUrl: string }): Billing {
  const fakeBilling = createFakeBilling();

  function requestWebsite(path: string, options?: RequestInit): Promise<Response> {
    return fetch(`${serverUrl}/website/${path}`, options).catch(() => {
      throw new BackendError('unavailable', `The dev server at ${serverUrl} is unreachable`);
    });
  }

  async function requestCheckout(product: Product): Promise<CheckoutOutcome> {
    const response = await requestWebsite('checkout', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: requireUser(server.auth).email, product }),
    });
    return response.ok ? ((await response.json()) as { outcome: CheckoutOutcome }).outcome : 'failed';
  }

  return {
    async getTiers() {
      // Prices need a connection in production too.
      await requestWebsite('terms');
      return fakeBilling.getTiers();
    },
    async buy(product) {
      fakeBilling.outcome = await requestCheckout(product);
      const outcome = await fakeBilling.buy(product);
      return outcome === 'purchased' ? waitForEntitlement(server, product) : outcome;
    },
    restore: () => fetchEntitlements(server),
    getEntitlements: () => fetchEntitlements(server),
  };
}
