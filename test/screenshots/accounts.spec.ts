import type { Page, Route } from '@playwright/test';
import { getFunctionUrl, getServiceUrl } from '../../dev/settings';
import { createEmail, waitForResetCode } from '../support/accountData';
import { captureScreen } from '../support/captureScreen';
import { acceptSafetyPage, tapContinueCard } from '../support/lessonPage';
import {
  auth,
  createAccount,
  createChild,
  expect,
  firestore,
  loadCatalog,
  test,
  type AccountOptions,
  type OpenDevice,
} from '../support/playwright';

const LONG_NAME = 'Wilhelmina Alexandra van der Heijden-Roy';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
  allSizes = false,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, { allSizes });
}

async function openMore(openDevice: OpenDevice, options: AccountOptions) {
  const account = await createAccount({ displayName: 'Sanne de Wit', ...options });
  await createChild(account);
  const device = await openDevice(account);
  await clickButton(device.page, 'More');
  return { account, device, page: device.page };
}

test('sign-in', async ({ openDevice }) => {
  const device = await openDevice(null);
  const { page } = device;
  await captureWithText(page, 'Forgot password?', 'sign-in', true);

  await page.getByLabel('Email', { exact: true }).fill('sanne@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await clickButton(page, 'Sign in');
  await captureWithText(page, 'don’t match', 'sign-in-wrong-password');

  await device.goOffline();
  await clickButton(page, 'Sign in');
  await captureWithText(page, 'can’t reach Paddlekin', 'sign-in-offline');
});

test('password reset', async ({ openDevice }) => {
  const { email } = await createAccount();
  const { page } = await openDevice(null);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await clickButton(page, 'Forgot password?');
  await captureWithText(page, 'Step 1 of 3', 'reset-request');

  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('123');
  await clickButton(page, 'Continue');
  await captureWithText(page, 'Enter the 6 digits', 'reset-code', true);

  await page.getByLabel('6-digit code').fill(await waitForResetCode(email));
  await clickButton(page, 'Continue');
  await captureWithText(page, 'Step 3 of 3', 'reset-password');
});

test('not a member', async ({ openDevice }) => {
  const credentials = { email: createEmail(), password: 'not-a-member' };
  await auth.createUser(credentials);
  const { page } = await openDevice(credentials);
  await captureWithText(page, 'No membership yet', 'not-member');
});

test('subscription', async ({ openDevice, request }) => {
  const { account, page } = await openMore(openDevice, { subscription: 'none' });
  await clickButton(page, /^Subscription/);
  await captureWithText(page, /^Subscribe for/, 'subscription', true);

  const form = { email: account.email, outcome: 'failed' };
  await request.post(`${getServiceUrl('devServer')}/website/next-checkout`, { form });
  await clickButton(page, /^Subscribe for/);
  await captureWithText(page, 'didn’t go through', 'subscription-failed');

  await clickButton(page, /^Subscribe for/);
  await captureWithText(page, /^Paid until/, 'subscription-active', true);
});

test('pending payment', async ({ openDevice }) => {
  const { page } = await openMore(openDevice, { subscription: 'none' });
  await page.route('**/website/checkout', (route) => route.fulfill({ json: { outcome: 'pending' } }));
  await clickButton(page, /^Subscription/);
  await clickButton(page, /^Subscribe for/);
  await captureWithText(page, 'Payment received', 'subscription-pending');
});

test('sign-out with unsent changes', async ({ openDevice }) => {
  const { device, page } = await openMore(openDevice, {});
  await clickButton(page, 'Back');
  await device.goOffline();
  await tapContinueCard(page);
  await acceptSafetyPage(page);
  await clickButton(page, /^Mark as done/);
  await clickButton(page, 'Back');
  await clickButton(page, 'More');
  await clickButton(page, 'Sign out');
  await captureWithText(page, 'Not everything is sent yet', 'sign-out-unsent', true);
});

test('lapsed subscription', async ({ openDevice }) => {
  const [ownedCourse, lockedCourse] = (await loadCatalog()).courses;
  const { page } = await openMore(openDevice, { subscription: 'expired', courseIds: [ownedCourse.id] });
  await clickButton(page, 'Back');
  await page.getByText('Your subscription has ended').scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscription-banner');

  await page.goto(`/subscription?courseId=${lockedCourse.id}`);
  await page.getByRole('radio', { name: lockedCourse.title }).click();
  await captureWithText(page, /^Buy this course/, 'subscription-course', true);
  await page.getByRole('button', { name: 'Restore purchases' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscription-ended');
});

test('more and account', async ({ openDevice }) => {
  const { device, page } = await openMore(openDevice, { displayName: LONG_NAME });
  await captureWithText(page, 'Family and account', 'more-long-name', true);

  await clickButton(page, 'Account');
  await captureWithText(page, 'Small print', 'account', true);

  await clickButton(page, 'Delete account');
  await page.getByLabel('Your password').fill('wrong-password');
  await clickButton(page, 'Delete for good');
  await captureWithText(page, 'That password isn’t right.', 'account-delete', true);
  await clickButton(page, 'Keep my account');

  await device.goOffline();
  await page.getByLabel('Display name').fill('ليلى عبد الرحمن');
  await clickButton(page, 'Save name');
  await captureWithText(page, 'can’t reach Paddlekin', 'account-offline');
});

test('crash and restart', async ({ openDevice }) => {
  const { page } = await openMore(openDevice, { subscription: 'none' });
  // Without Intl.NumberFormat, the prices throw during rendering until the page is reloaded.
  await page.evaluate(() => Object.assign(Intl, { NumberFormat: undefined }));
  await clickButton(page, /^Subscription/);
  await captureWithText(page, 'Something went wrong', 'crash');

  await clickButton(page, 'Restart Paddlekin');
  await expect(page.getByText('Something went wrong')).toBeHidden();
});

test('staff', async ({ openDevice }) => {
  const { account, page } = await openMore(openDevice, { role: 'staff' });
  await captureWithText(page, 'Staff only', 'more');

  await clickButton(page, /^Staff/);
  await page.route(getFunctionUrl('listStaff'), (route) => route.abort());
  await page.getByRole('tab', { name: 'Team' }).click();
  await captureWithText(page, 'Try again', 'staff-team-error');

  await page.unroute(getFunctionUrl('listStaff'));
  await clickButton(page, 'Try again');
  await captureWithText(page, 'Staff members', 'staff-team', true);

  await firestore.doc(`users/${account.userId}`).update({ role: 'parent' });
  await captureWithText(page, 'For staff only', 'staff-denied');
});

test('subscription tiers loading and failing', async ({ openDevice }) => {
  const { page } = await openMore(openDevice, { subscription: 'none' });
  const heldRequest = new Promise<Route>((resolve) => void page.route('**/website/terms', resolve));
  await clickButton(page, /^Subscription/);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'subscription-loading');

  await (await heldRequest).abort();
  await captureWithText(page, 'Try again', 'subscription-error');
});
