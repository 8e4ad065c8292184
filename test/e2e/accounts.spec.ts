import type { Page } from '@playwright/test';
import { getServiceUrl } from '../../dev/settings';
import {
  createEmail,
  deliverEvents,
  formatInstant,
  listUserIds,
  waitForResetCode,
} from '../support/accountData';
import {
  createAccount,
  createChild,
  expect,
  firestore,
  loadCatalog,
  test,
  type Account,
} from '../support/playwright';

const WEBSITE_URL = `${getServiceUrl('devServer')}/website`;

async function createUnsubscribedFamily(): Promise<Account> {
  const account = await createAccount({ subscription: 'none' });
  await createChild(account);
  return account;
}

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('a subscription unlocks a lesson without a restart, until the website ends it', async ({
  openDevice,
  request,
}) => {
  const account = await createUnsubscribedFamily();
  const { lessons } = await loadCatalog();
  const { page } = await openDevice(account);
  await page.goto(`/lessons/${lessons[0].id}`);
  const lockNotice = page.getByText('This lesson is locked');

  await clickButton(page, 'Subscribe or buy');
  await clickButton(page, /^Subscribe for/);
  await expect(page.getByText('You’re subscribed')).toBeVisible();
  await expect(lockNotice).toHaveCount(0);

  await request.post(`${WEBSITE_URL}/account/subscription`, { form: { email: account.email } });
  await expect(lockNotice).toHaveCount(1);
});

test('a cancelled purchase leaves nothing to restore', async ({ openDevice, request }) => {
  const account = await createUnsubscribedFamily();
  await request.post(`${WEBSITE_URL}/next-checkout`, {
    form: { email: account.email, outcome: 'cancelled' },
  });
  const { page } = await openDevice(account);
  await clickButton(page, /Open the whole route/);

  await Promise.all([page.waitForResponse(`${WEBSITE_URL}/checkout`), clickButton(page, /^Subscribe for/)]);
  await clickButton(page, 'Restore purchases');

  await expect(page.getByText('We found no active purchases')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Subscribe for/ })).toBeEnabled();
  expect((await firestore.collection(`users/${account.userId}/entitlements`).get()).empty).toBe(true);
});

test('a course bought on the website is restored', async ({ openDevice }) => {
  const account = await createUnsubscribedFamily();
  const [course] = (await loadCatalog()).courses;
  const { page } = await openDevice(account);
  await clickButton(page, /Open the whole route/);
  await deliverEvents({
    type: 'course.bought',
    timestamp: formatInstant(),
    data: { email: account.email, courseId: course.id },
  });

  await clickButton(page, 'Restore purchases');

  await expect(page.getByText('Your purchases are up to date.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Yours to keep' })).toBeVisible();
});

test('a buyer without an account sets a password by reset code', async ({ openDevice, request }) => {
  const email = createEmail();
  await request.post(`${WEBSITE_URL}/account/new`, { form: { email, name: 'Lena' } });
  const { page } = await openDevice(null);

  await page.getByLabel('Email', { exact: true }).fill(email);
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill(await waitForResetCode(email));
  await clickButton(page, 'Continue');
  await page.getByLabel('New password').fill('a-new-password');
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('radio', { name: /bath/i })).toBeVisible();
});

test('deleting the account removes it and returns to sign-in', async ({ openDevice }) => {
  const account = await createUnsubscribedFamily();
  const { page } = await openDevice(account);

  await clickButton(page, 'More');
  await clickButton(page, 'Account');
  await clickButton(page, 'Delete account');
  await page.getByLabel('Your password').fill(account.password);
  await clickButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  expect(await listUserIds(account.email)).toEqual([]);
});
