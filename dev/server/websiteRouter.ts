import { emailSchema } from '@domain/account';
import type { WebsiteEventPayload } from '@domain/websiteEvents';
import { addMonths } from 'date-fns/addMonths';
import { json, Router, urlencoded } from 'express';
import * as z from 'zod';
import type { Product } from '@/services/billing/billing';
import { WEBSITE_PATHS } from '@/services/website/websitePages';
import { sendWebsiteEvent } from './websiteEvents';
import {
  CREATE_ACCOUNT_PAGE,
  MANAGE_SUBSCRIPTION_PAGE,
  PRIVACY_PAGE,
  renderPage,
  TERMS_PAGE,
} from './websitePages';

/** Each customer has one subscription here, so every purchase and ending refers to the same id. */
const SUBSCRIPTION_ID = 'dev-subscription';
const MONTH_COUNTS_BY_PLAN = { monthly: 1, yearly: 12 };

const customerSchema = z.object({ email: emailSchema, name: z.string().optional() });
const nextCheckoutSchema = z.object({
  email: emailSchema,
  outcome: z.enum(['purchased', 'cancelled', 'failed']),
});
const checkoutSchema = z.object({
  email: emailSchema,
  product: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('subscription'), tierId: z.enum(['monthly', 'yearly']) }),
    z.object({ kind: z.literal('course'), courseId: z.string() }),
  ]),
});

export type CheckoutOutcome = z.infer<typeof nextCheckoutSchema>['outcome'];

async function deliverEvent(event: WebsiteEventPayload): Promise<void> {
  const response = await sendWebsiteEvent(event);
  if (!response.ok)
    throw new Error(`${event.type} returned status ${response.status}: ${await response.text()}`);
}

function buildPurchaseEvent(email: string, product: Product): WebsiteEventPayload {
  const timestamp = new Date().toISOString();
  if (product.kind === 'course') {
    return { type: 'course.bought', timestamp, data: { email, courseId: product.courseId } };
  }
  const expiresAt = addMonths(timestamp, MONTH_COUNTS_BY_PLAN[product.tierId]).toISOString();
  const data = { email, subscriptionId: SUBSCRIPTION_ID, plan: product.tierId, expiresAt };
  return { type: 'subscription.started', timestamp, data };
}

/** Stands in for the instructor's website. A checkout succeeds unless `/next-checkout` set another outcome. */
export function createWebsiteRouter(): Router {
  const nextOutcomesByEmail = new Map<string, CheckoutOutcome>();
  const router = Router().use(json(), urlencoded());

  router.get(WEBSITE_PATHS.terms, (_request, response) => response.send(TERMS_PAGE));
  router.get(WEBSITE_PATHS.privacy, (_request, response) => response.send(PRIVACY_PAGE));
  router.get(WEBSITE_PATHS.createAccount, (_request, response) => response.send(CREATE_ACCOUNT_PAGE));
  router.get(WEBSITE_PATHS.manageSubscription, (_request, response) =>
    response.send(MANAGE_SUBSCRIPTION_PAGE),
  );

  router.post(WEBSITE_PATHS.createAccount, async (request, response) => {
    const data = customerSchema.parse(request.body);
    await deliverEvent({ type: 'account.created', timestamp: new Date().toISOString(), data });
    const nextStep = 'In the app, choose “Forgot password?”. The code appears in the terminal.';
    response.send(renderPage('Your account is ready', `<p>${nextStep}</p>`));
  });

  router.post(WEBSITE_PATHS.manageSubscription, async (request, response) => {
    const { email } = customerSchema.parse(request.body);
    const data = { email, subscriptionId: SUBSCRIPTION_ID, plan: 'yearly' } as const;
    await deliverEvent({ type: 'subscription.ended', timestamp: new Date().toISOString(), data });
    response.send(renderPage('Your subscription has ended', '<p>Courses you bought stay yours.</p>'));
  });

  router.post('/next-checkout', (request, response) => {
    const { email, outcome } = nextCheckoutSchema.parse(request.body);
    nextOutcomesByEmail.set(email, outcome);
    response.send(renderPage('Outcome set', `<p>The next purchase ends as “${outcome}”.</p>`));
  });

  router.post(WEBSITE_PATHS.checkout, async (request, response) => {
    const { email, product } = checkoutSchema.parse(request.body);
    const outcome = nextOutcomesByEmail.get(email) ?? 'purchased';
    nextOutcomesByEmail.delete(email);
    if (outcome === 'purchased') await deliverEvent(buildPurchaseEvent(email, product));
    response.json({ outcome });
  });

  return router;
}
