import { extractPurchase, websiteEventSchema } from '@domain/websiteEvents';

const timestamp = '2025-03-01T10:00:00+01:00';

function parseAccountEvent(data: object, eventTimestamp = timestamp) {
  return websiteEventSchema.safeParse({ type: 'account.created', timestamp: eventTimestamp, data });
}

test('normalises the email address', () => {
  expect(parseAccountEvent({ email: ' Sam@Example.com ' }).data?.data.email).toBe('sam@example.com');
});

test('truncates a long name without splitting a character', () => {
  const event = parseAccountEvent({ email: 'sam@example.com', name: `${'a'.repeat(39)}🦦` });

  expect(event.data?.data.name).toBe('a'.repeat(39));
});

test('rejects a timestamp in the future', () => {
  expect(parseAccountEvent({ email: 'sam@example.com' }, '2999-01-01T00:00:00Z').success).toBe(false);
});

test('ends a subscription at the event timestamp when expiresAt is absent', () => {
  const event = websiteEventSchema.parse({
    type: 'subscription.ended',
    timestamp,
    data: { email: 'sam@example.com', subscriptionId: 'sub_1', plan: 'premium' },
  });

  expect(extractPurchase(event)).toMatchObject({
    kind: 'subscriptionPremium',
    expiresAt: Date.parse(timestamp),
  });
});
