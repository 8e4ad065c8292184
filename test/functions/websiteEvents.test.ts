import type { WebsiteEventPayload } from '@domain/websiteEvents';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { sendWebsiteEvent } from '../../dev/server/websiteEvents';
import { createEmail, deliverEvents, formatInstant, listUserIds } from '../support/accountData';
import {
  auth,
  callFunction,
  createAccount,
  createClient,
  createMember,
  expectRefusal,
  firestore,
  signIn,
} from '../support/emulators';
// Imported after the helpers above, which point the Admin SDK at the emulators.
import { loadEntitlements } from '../../functions/src/shared/loadEntitlements';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

function buildCourseEvent(
  type: 'course.bought' | 'course.refunded',
  email: string,
  offsetMs = 0,
): WebsiteEventPayload {
  return { type, timestamp: formatInstant(offsetMs), data: { email, courseId: 'first-course' } };
}

function buildSubscriptionEvent(
  type: 'subscription.started' | 'subscription.renewed' | 'subscription.ended',
  email: string,
  { offsetMs = 0, expiresAt = formatInstant(30 * DAY_MS) } = {},
): WebsiteEventPayload {
  return {
    type,
    timestamp: formatInstant(offsetMs),
    data: { email, subscriptionId: 'sub_1', plan: 'premium', expiresAt },
  };
}

async function listEntitlements(email: string) {
  const [userId] = await listUserIds(email);
  return loadEntitlements(userId);
}

describe('request checks', () => {
  test.each([
    ['another secret', { secret: `whsec_${Buffer.from('another-secret').toString('base64')}` }],
    ['a signature from an hour ago', { sentAt: new Date(Date.now() - HOUR_MS) }],
  ])('changes nothing for %s', async (_description, signingOptions) => {
    const email = createEmail();

    const response = await sendWebsiteEvent(buildCourseEvent('course.bought', email), signingOptions);

    expect(response.status).toBe(401);
    expect(await listUserIds(email)).toEqual([]);
  });

  test('names the invalid field of a signed event', async () => {
    const response = await sendWebsiteEvent(buildCourseEvent('course.bought', 'not-an-address'));

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('data.email');
  });
});

describe('accounts', () => {
  test('creates a parent with the given name', async () => {
    const email = createEmail();

    await deliverEvents({
      type: 'account.created',
      timestamp: formatInstant(),
      data: { email, name: 'Zoë' },
    });

    const { uid } = await auth.getUserByEmail(email);
    expect((await firestore.doc(`users/${uid}`).get()).data()).toMatchObject({
      email,
      role: 'parent',
      displayName: 'Zoë',
    });
  });

  test('keeps a display name that the member already has', async () => {
    const { email, userId } = await createAccount({ displayName: 'Robin' });

    await deliverEvents({
      type: 'account.created',
      timestamp: formatInstant(),
      data: { email, name: 'Zoë' },
    });

    expect((await firestore.doc(`users/${userId}`).get()).get('displayName')).toBe('Robin');
  });

  test('creates one account for concurrent first purchases', async () => {
    const email = createEmail();

    await Promise.all([
      deliverEvents(buildCourseEvent('course.bought', email)),
      deliverEvents(buildSubscriptionEvent('subscription.started', email)),
    ]);

    expect(await listUserIds(email)).toEqual([(await auth.getUserByEmail(email)).uid]);
    expect(await listEntitlements(email)).toHaveLength(2);
  });
});

describe('purchases', () => {
  test('grants a course once for a repeated event', async () => {
    const email = createEmail();
    const purchase = buildCourseEvent('course.bought', email);

    await deliverEvents(purchase, purchase);

    expect(await listEntitlements(email)).toMatchObject([
      { id: 'course_first-course', kind: 'course', source: 'website' },
    ]);
  });

  test('removes a refunded course', async () => {
    const email = createEmail();

    await deliverEvents(
      buildCourseEvent('course.bought', email, -HOUR_MS),
      buildCourseEvent('course.refunded', email),
    );

    expect(await listEntitlements(email)).toEqual([]);
  });

  test('grants nothing for a purchase that arrives after its refund', async () => {
    const email = createEmail();

    await deliverEvents(
      buildCourseEvent('course.refunded', email),
      buildCourseEvent('course.bought', email, -HOUR_MS),
    );

    expect(await listEntitlements(email)).toEqual([]);
  });

  test('keeps the renewed expiry when the start arrives later', async () => {
    const email = createEmail();
    const expiresAt = formatInstant(60 * DAY_MS);

    await deliverEvents(
      buildSubscriptionEvent('subscription.renewed', email, { expiresAt }),
      buildSubscriptionEvent('subscription.started', email, { offsetMs: -HOUR_MS }),
    );

    expect(await listEntitlements(email)).toMatchObject([
      { kind: 'subscriptionPremium', expiresAt: Date.parse(expiresAt) },
    ]);
  });

  test('keeps bought courses when the subscription ends', async () => {
    const { email } = await createAccount({ courseIds: ['first-course'] });
    const expiresAt = formatInstant();

    await deliverEvents(buildSubscriptionEvent('subscription.ended', email, { expiresAt }));

    expect(await listEntitlements(email)).toMatchObject([
      { id: 'course_first-course' },
      { id: 'subscription', expiresAt: Date.parse(expiresAt) },
    ]);
  });

  test.each(['bought', 'refunded'] as const)("records a %s ticket on the buyer's account", async (status) => {
    const { email, userId } = await createAccount();
    const data = { email, ticketId: randomUUID(), workshopId: randomUUID() };

    await deliverEvents({ type: `ticket.${status}`, timestamp: formatInstant(), data });

    expect((await firestore.doc(`tickets/${data.ticketId}`).get()).data()).toMatchObject({ userId, status });
  });
});

describe("a user who took the buyer's address in Firebase Auth", () => {
  const password = 'not-the-buyer';

  async function registerBeforePurchase() {
    const email = createEmail();
    const client = createClient();
    const { user } = await createUserWithEmailAndPassword(client.auth, email, password);
    await deliverEvents(buildCourseEvent('course.bought', email));
    return { email, client, userId: user.uid };
  }

  test('is not a member with the token that they still hold', async () => {
    const { client } = await registerBeforePurchase();

    await expectRefusal(callFunction(client, 'updateDisplayName', { displayName: 'Sam' }), 'notMember');
  });

  test("cannot read the buyer's entitlement", async () => {
    const { email, client } = await registerBeforePurchase();
    const [buyerId] = await listUserIds(email);

    const read = getDoc(doc(client.firestore, `users/${buyerId}/entitlements/course_first-course`));

    await expect(read).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('cannot sign in with their password any more', async () => {
    const { email, userId } = await registerBeforePurchase();

    await expect(signIn({ email, userId, password, displayName: '' })).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  test('does not receive the purchase as a member with another address', async () => {
    const { userId } = await createAccount({ subscription: 'none' });
    const buyerEmail = createEmail();
    await auth.updateUser(userId, { email: buyerEmail });

    await deliverEvents(buildCourseEvent('course.bought', buyerEmail));

    expect(await loadEntitlements(userId)).toEqual([]);
    expect(await listEntitlements(buyerEmail)).toHaveLength(1);
  });
});

describe('after the account was deleted', () => {
  async function createDeletedEmail(): Promise<string> {
    const member = await createMember();
    await callFunction(member, 'deleteAccount');
    return member.email;
  }

  test('ignores a purchase from before the deletion', async () => {
    const email = await createDeletedEmail();

    await deliverEvents(buildCourseEvent('course.bought', email, -HOUR_MS));

    expect(await listUserIds(email)).toEqual([]);
  });

  test('ignores an automatic renewal', async () => {
    const email = await createDeletedEmail();

    await deliverEvents(buildSubscriptionEvent('subscription.renewed', email, { offsetMs: 1000 }));

    expect(await listUserIds(email)).toEqual([]);
  });

  test('opens a new account with only the new purchase', async () => {
    const email = await createDeletedEmail();

    await deliverEvents(buildCourseEvent('course.bought', email, 1000));

    expect(await listEntitlements(email)).toMatchObject([{ id: 'course_first-course' }]);
  });
});
