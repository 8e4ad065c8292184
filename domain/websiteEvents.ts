import * as z from 'zod';
import type { SubscriptionKind } from './access';
import { emailSchema, MAX_DISPLAY_NAME_LENGTH } from './account';
import { idSchema } from './ids';
import type { Purchase } from './purchases';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

const SUBSCRIPTION_KINDS_BY_PLAN = {
  monthly: 'subscriptionMonthly',
  yearly: 'subscriptionYearly',
  premium: 'subscriptionPremium',
} satisfies Record<string, SubscriptionKind>;

const instantSchema = z.iso.datetime({ offset: true }).transform((instant) => Date.parse(instant));

// An event dated in the future would make every later event about its purchase look out of date.
const timestampSchema = instantSchema.refine(
  (timestamp) => timestamp <= Date.now() + MAX_CLOCK_SKEW_MS,
  'must not be in the future',
);

// A purchase is never refused over its optional name, so a long one is truncated.
const customerNameSchema = z.string().transform((name) =>
  name
    .trim()
    .slice(0, MAX_DISPLAY_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, ''),
);

const customerSchema = z.object({ email: emailSchema, name: customerNameSchema.nullish() });

const subscriptionSchema = customerSchema.extend({
  subscriptionId: z.string().min(1).max(128),
  plan: z.enum(['monthly', 'yearly', 'premium']),
  expiresAt: instantSchema,
});

export const websiteEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('account.created'), timestamp: timestampSchema, data: customerSchema }),
  z.object({
    type: z.enum(['course.bought', 'course.refunded']),
    timestamp: timestampSchema,
    data: customerSchema.extend({ courseId: idSchema }),
  }),
  z.object({
    type: z.enum(['subscription.started', 'subscription.renewed']),
    timestamp: timestampSchema,
    data: subscriptionSchema,
  }),
  z.object({
    type: z.literal('subscription.ended'),
    timestamp: timestampSchema,
    data: subscriptionSchema.partial({ expiresAt: true }),
  }),
  z.object({
    type: z.enum(['ticket.bought', 'ticket.refunded']),
    timestamp: timestampSchema,
    data: customerSchema.extend({ ticketId: idSchema, workshopId: idSchema }),
  }),
]);

/** The JSON body that the website sends. */
export type WebsiteEventPayload = z.input<typeof websiteEventSchema>;
export type WebsiteEvent = z.output<typeof websiteEventSchema>;

const CUSTOMER_INITIATED_TYPES: WebsiteEvent['type'][] = [
  'account.created',
  'course.bought',
  'subscription.started',
  'ticket.bought',
];

/** False for what can happen without the customer acting: renewals, endings and refunds. */
export function isCustomerInitiated(event: WebsiteEvent): boolean {
  return CUSTOMER_INITIATED_TYPES.includes(event.type);
}

/** Returns the course or subscription state that `event` reports, or null for other events. */
export function extractPurchase(event: WebsiteEvent): Purchase | null {
  const occurredAt = event.timestamp;
  switch (event.type) {
    case 'course.bought':
    case 'course.refunded':
      return {
        kind: 'course',
        id: event.data.courseId,
        occurredAt,
        isEnded: event.type === 'course.refunded',
      };
    case 'subscription.started':
    case 'subscription.renewed':
    case 'subscription.ended':
      return {
        kind: SUBSCRIPTION_KINDS_BY_PLAN[event.data.plan],
        id: event.data.subscriptionId,
        occurredAt,
        isEnded: event.type === 'subscription.ended',
        expiresAt: event.data.expiresAt ?? occurredAt,
      };
    default:
      return null;
  }
}
