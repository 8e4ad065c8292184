import { Timestamp } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { parent, otherParent, staff, nonMember, signedOut, createSignedInActor, seedDocuments } = setUpRules();

const SUBSCRIPTION_PATH = 'users/parent/entitlements/subscription';
const subscription = { kind: 'subscriptionYearly', expiresAt: Timestamp.fromMillis(0), source: 'website' };
const strangers = [otherParent, staff, nonMember, signedOut];

describe('user document', () => {
  test('allows its owner to read it', () => expectAllowed(parent.get('users/parent')));

  test.each(strangers)('denies $userId a read', (actor) => expectDenied(actor.get('users/parent')));

  test('denies staff a list of users', () => expectDenied(staff.list('users')));

  test('denies its owner a role change', () =>
    expectDenied(parent.update('users/parent', { role: 'staff' })));

  test('denies staff a direct role change', () =>
    expectDenied(staff.update('users/parent', { role: 'staff' })));

  test('denies its owner an email change', () =>
    expectDenied(parent.update('users/parent', { email: 'buyer@example.com' })));

  test('denies its owner a deletion', () => expectDenied(parent.delete('users/parent')));

  test('denies a non-member its creation', () =>
    expectDenied(nonMember.set('users/nonMember', { id: 'nonMember', role: 'parent' })));
});

describe('entitlements', () => {
  beforeEach(() => seedDocuments({ [SUBSCRIPTION_PATH]: subscription }));

  test('allows the owner to list them', () => expectAllowed(parent.list('users/parent/entitlements')));

  test.each(strangers)('denies $userId a read', (actor) => expectDenied(actor.get(SUBSCRIPTION_PATH)));

  test('denies the owner a new entitlement', () =>
    expectDenied(parent.set('users/parent/entitlements/course_a', { kind: 'course', courseId: 'a' })));

  test('denies the owner a later expiresAt', () =>
    expectDenied(
      parent.update(SUBSCRIPTION_PATH, { expiresAt: Timestamp.fromDate(new Date('2999-01-01')) }),
    ));
});

describe('after a password reset', () => {
  const sessionsRevokedAtSec = 1000;
  beforeEach(() => seedDocuments({ 'users/parent': { id: 'parent', role: 'parent', sessionsRevokedAtSec } }));

  test.each(['users/parent', SUBSCRIPTION_PATH])('denies an earlier sign-in a read of %s', (path) =>
    expectDenied(createSignedInActor('parent', { auth_time: sessionsRevokedAtSec - 1 }).get(path)),
  );

  test('allows a later sign-in to read', () =>
    expectAllowed(createSignedInActor('parent', { auth_time: sessionsRevokedAtSec }).get(SUBSCRIPTION_PATH)));
});

describe.each(['websiteCustomers', 'passwordResets', 'passwordResetRequests'])('%s', (collectionName) => {
  test('denies staff a read', () => expectDenied(staff.list(collectionName)));

  test('denies a parent a write', () =>
    expectDenied(parent.set(`${collectionName}/id`, { userId: 'parent' })));
});
