import { deriveEntitlement, mergePurchase, type Purchase } from '@domain/purchases';
import fc from 'fast-check';

const ENTITLEMENT_IDS = ['subscription', 'course_a', 'course_b'];

const stateFields = {
  id: fc.constantFrom('a', 'b'),
  occurredAt: fc.integer({ min: 1, max: 3 }),
  isEnded: fc.boolean(),
};
const purchaseArbitrary: fc.Arbitrary<Purchase> = fc.oneof(
  fc.record({ ...stateFields, kind: fc.constant('course') }),
  fc.record({
    ...stateFields,
    kind: fc.constantFrom('subscriptionMonthly', 'subscriptionYearly', 'subscriptionPremium'),
    expiresAt: fc.integer({ min: 1, max: 3 }),
  }),
);

function deriveAll(events: Purchase[]) {
  const purchases = events.reduce<Purchase[]>(mergePurchase, []);
  return ENTITLEMENT_IDS.map((id) => deriveEntitlement(purchases, id));
}

test('derives the same entitlements for every delivery order', () => {
  const permutations = fc
    .array(purchaseArbitrary, { maxLength: 8 })
    .chain((events) =>
      fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
    );

  fc.assert(
    fc.property(permutations, ([events, shuffledEvents]) => {
      expect(deriveAll(shuffledEvents)).toEqual(deriveAll(events));
    }),
  );
});

test('derives the same entitlements when events repeat', () => {
  fc.assert(
    fc.property(fc.array(purchaseArbitrary), (events) => {
      expect(deriveAll([...events, ...events])).toEqual(deriveAll(events));
    }),
  );
});

test('lets a refund win over a purchase with the same occurredAt', () => {
  const refund: Purchase = { kind: 'course', id: 'a', occurredAt: 1, isEnded: true };

  const purchases = mergePurchase([refund], { ...refund, isEnded: false });

  expect(deriveEntitlement(purchases, 'course_a')).toBeNull();
});

test('keeps a yearly subscription when the monthly one that it replaced ends later', () => {
  const [subscription] = deriveAll([
    { kind: 'subscriptionYearly', id: 'new', occurredAt: 1, isEnded: false, expiresAt: 365 },
    { kind: 'subscriptionMonthly', id: 'old', occurredAt: 2, isEnded: true, expiresAt: 2 },
  ]);

  expect(subscription).toMatchObject({ kind: 'subscriptionYearly', expiresAt: 365 });
});
