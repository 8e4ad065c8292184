import { openAuthSessionAsync } from 'expo-web-browser';
import type { Product } from '@/services/billing/billing';
import { createWebsiteBilling } from '@/services/billing/createWebsiteBilling';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  buildCatalog,
  buildCourseEntitlement,
  buildSubscription,
  createFamilyServer,
  USER_ID,
} from '../support/builders';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `paddlekin://${path}` }));

const SUBSCRIPTION_PATH = `users/${USER_ID}/entitlements/subscription`;
const yearlyProduct: Product = { kind: 'subscription', tierId: 'yearly' };

/** With a null `checkoutStatus` the user closes the browser. */
async function createBilling(checkoutStatus: string | null = null) {
  const server = createFamilyServer({ entitlements: [] });
  const services = await createFakeServices(server, { id: USER_ID, email: 'sanne+swim@example.com' });
  const result = checkoutStatus
    ? { type: 'success', url: `paddlekin://checkout?status=${checkoutStatus}` }
    : { type: 'cancel' };
  (openAuthSessionAsync as jest.Mock).mockResolvedValue(result);
  jest.useFakeTimers();
  return { server, billing: createWebsiteBilling(services) };
}

afterEach(() => jest.useRealTimers());

test('returns the published tiers', async () => {
  const { billing } = await createBilling();

  expect(await billing.getTiers()).toEqual(buildCatalog().tiers);
});

test('opens the checkout with the product, the email and the return address', async () => {
  const { billing } = await createBilling('cancelled');

  await billing.buy({ kind: 'course', courseId: 'pool' });

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    'https://www.example.com/checkout?courseId=pool&email=sanne%2Bswim%40example.com&returnUrl=paddlekin%3A%2F%2Fcheckout',
    'paddlekin://checkout',
  );
});

test("reports a purchase once the server's entitlement arrives", async () => {
  const { billing, server } = await createBilling('paid');

  const outcome = billing.buy(yearlyProduct);
  await jest.advanceTimersByTimeAsync(10_000);
  server.set(SUBSCRIPTION_PATH, buildSubscription());

  expect(await outcome).toBe('purchased');
});

test('reports a payment as pending while only an expired entitlement exists', async () => {
  const { billing, server } = await createBilling('paid');
  server.set(SUBSCRIPTION_PATH, buildSubscription(Date.now() - 1));

  const outcome = billing.buy(yearlyProduct);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBe('pending');
});

test.each(['cancelled', null])('reports a cancellation for the status %s', async (status) => {
  const { billing } = await createBilling(status);

  expect(await billing.buy(yearlyProduct)).toBe('cancelled');
});

test('reports a purchase when the user paid and closed the browser', async () => {
  const { billing, server } = await createBilling(null);
  server.set(SUBSCRIPTION_PATH, buildSubscription());

  expect(await billing.buy(yearlyProduct)).toBe('purchased');
});

test('rejects a failed payment', async () => {
  const { billing } = await createBilling('failed');

  await expect(billing.buy(yearlyProduct)).rejects.toThrow('"failed"');
});

test("restores the server's entitlements", async () => {
  const { billing, server } = await createBilling();
  server.set(`users/${USER_ID}/entitlements/course_pool`, buildCourseEntitlement('pool'));

  expect(await billing.restore()).toEqual([buildCourseEntitlement('pool')]);
});
