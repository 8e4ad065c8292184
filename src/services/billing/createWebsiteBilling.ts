import type { CatalogManifest } from '@domain/catalog';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AppConfig } from '../config/config';
import { getWebsitePageUrl } from '../website/websitePages';
import type { Billing, Product, PurchaseOutcome } from './billing';
import {
  fetchEntitlements,
  isProductGranted,
  requireUser,
  waitForEntitlement,
  type ServerAccess,
} from './serverEntitlements';

/** Sells through the checkout of the instructor's website, whose signed event makes the server grant access. */
export function createWebsiteBilling({ config, ...server }: ServerAccess & { config: AppConfig }): Billing {
  /** Returns the `status` that the website redirected with, or null when the user closed the browser. */
  async function openCheckout(product: Product): Promise<string | null> {
    const returnUrl = createURL('checkout');
    const query = new URLSearchParams({
      ...(product.kind === 'course' ? { courseId: product.courseId } : { plan: product.tierId }),
      email: requireUser(server.auth).email,
      returnUrl,
    });
    const result = await openAuthSessionAsync(`${getWebsitePageUrl(config, 'checkout')}?${query}`, returnUrl);
    return result.type === 'success' ? new URL(result.url).searchParams.get('status') : null;
  }

  async function buy(product: Product): Promise<PurchaseOutcome> {
    const status = await openCheckout(product);
    if (status === 'paid') return waitForEntitlement(server, product);
    if (status === 'cancelled') return 'cancelled';
    if (status !== null) throw new Error(`The checkout returned status "${status}"`);

    // The user may have paid and then closed the browser before the redirect.
    const entitlements = await fetchEntitlements(server).catch(() => []);
    return isProductGranted(entitlements, product) ? 'purchased' : 'cancelled';
  }

  return {
    async getTiers() {
      return (await server.backend.fetchDocument<CatalogManifest>('catalog/current'))?.tiers ?? [];
    },
    buy,
    // Purchases belong to the account, not to the device, so the server already holds all of them.
    restore: () => fetchEntitlements(server),
    getEntitlements: () => fetchEntitlements(server),
  };
}
