import {
  createAccount,
  createChild,
  expect,
  firestore,
  loadCatalog,
  test,
  type Account,
} from '../support/playwright';

import { PENDING_STATUSES } from '@domain/finalTest';
import { captureScreen } from '../support/captureScreen';
import {
  chooseClips,
  getButton,
  openFromMore,
  openStaffSection,
  submitForReview,
} from '../support/finalTestActions';
import { deleteSubmissions, writeSubmission } from '../support/finalTestData';
import { openUnsyncedDevice } from '../support/openUnsyncedDevice';

const LONG_NAME = 'Maximiliana Wilhelmina van der Westhuize';
const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';

let account: Account;

test.beforeEach(async () => {
  account = await createAccount();
});

test.afterEach(() => deleteSubmissions(account));

test('draft', async ({ openDevice }) => {
  await createChild(account);
  const { exercises } = await loadCatalog();
  const device = await openDevice(account);
  const { page } = device;
  await openFromMore(page, 'Final test');
  await expect(page.getByText('0 of 6 clips ready')).toBeVisible();
  await captureScreen(page, 'final-test-empty', { allSizes: true });

  await chooseClips(page, exercises.slice(0, -1));
  await getButton(page, 'Submit for review').click();
  await captureScreen(page, 'final-test-missing-clip', { allSizes: true });

  await chooseClips(page, exercises.slice(-1));
  await submitForReview(page, RIGHT_TO_LEFT_NAME);
  await expect(page.getByText(/another spelling/)).toBeVisible();
  await captureScreen(page, 'final-test-name-unsupported');

  await device.setBackendLatency(1500);
  await page.getByLabel('Child’s name').fill('Layla');
  await getButton(page, 'Confirm and send').click();
  await expect(page.getByText(/Sending your clips… [1-9]/)).toBeVisible();
  await captureScreen(page, 'final-test-uploading');

  await device.goOffline();
  await expect(getButton(page, 'Submit for review')).toBeVisible();
  await captureScreen(page, 'final-test-offline');
});

test('final test before the first sync', async ({ openDevice }) => {
  await createChild(account);
  const device = await openUnsyncedDevice(openDevice, account, 'testSubmissions');
  await openFromMore(device.page, 'Final test');
  await expect(device.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(device.page, 'final-test-loading');

  await device.goOffline();
  await expect(device.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(device.page, 'final-test-error');
});

test('in review, with a right-to-left name', async ({ openDevice }) => {
  await writeSubmission(await createChild(account, { name: RIGHT_TO_LEFT_NAME }), {
    status: 'inReview',
    diplomaName: 'Layla',
  });
  const { page } = await openDevice(account);
  await openFromMore(page, 'Final test');
  await expect(page.getByText('With your instructor')).toBeVisible();
  await captureScreen(page, 'final-test-in-review');
});

test('needs retry, with a long name and a sibling', async ({ openDevice }) => {
  const child = await createChild(account, { name: LONG_NAME });
  await createChild(account, { name: 'Teun' });
  const feedback = 'Lovely calm floats! Please film the back float again, and count slowly to ten.';
  await writeSubmission(child, { status: 'needsRetry', feedback, reviewerName: 'Nora' });
  const { page } = await openDevice(account);
  await openFromMore(page, 'Final test');
  await expect(page.getByText(feedback)).toBeVisible();
  await captureScreen(page, 'final-test-needs-retry', { allSizes: true });
  await getButton(page, /^Back float/).click();
  await getButton(page, /^Replace clip/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'final-test-replace-clip');
});

test('passed', async ({ openDevice }) => {
  await writeSubmission(await createChild(account), { diplomaName: 'Mila de Wit' });
  const staff = await openDevice(await createAccount({ role: 'staff', displayName: 'Nora' }));
  await openStaffSection(staff.page, 'Tests');
  await getButton(staff.page, /^Mila de Wit/).click();
  await staff.page.getByLabel('Feedback for the parent').fill('Relaxed and breathing well. Congratulations!');
  await getButton(staff.page, 'Pass').click();
  await getButton(staff.page, 'Award diploma').click();
  const { page } = await openDevice(account);
  await openFromMore(page, 'Final test');
  await expect(page.getByText('Mila passed!')).toBeVisible();
  await captureScreen(page, 'final-test-passed', { allSizes: true });

  await getButton(page, 'Open the diploma').click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await captureScreen(page, 'final-test-diploma');
});

test('review queue', async ({ openDevice }) => {
  await writeSubmission(await createChild(account, { name: LONG_NAME }));
  const { page } = await openDevice(await createAccount({ role: 'staff' }));
  await openStaffSection(page, 'Tests');
  await expect(getButton(page, /^Finn/)).toBeVisible();
  await captureScreen(page, 'review-queue');

  await getButton(page, /^Finn/).click();
  await getButton(page, /^Watch the clip/)
    .first()
    .click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Needs retry').click();
  await captureScreen(page, 'review-feedback-required');

  await page
    .getByLabel('Feedback for the parent')
    .fill('Lovely calm floats. Finn is relaxed and breathing well.');
  await captureScreen(page, 'review-open', { allSizes: true });

  await getButton(page, 'Pass').click();
  await captureScreen(page, 'review-confirm-pass');
});

test('review queue while loading and offline', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ role: 'staff' }));
  await expect(getButton(device.page, 'Staff')).toBeVisible();
  await device.setBackendLatency(6000);
  await openStaffSection(device.page, 'Tests');
  await captureScreen(device.page, 'review-queue-loading');

  await device.goOffline();
  await expect(getButton(device.page, 'Try again')).toBeVisible();
  await captureScreen(device.page, 'review-queue-error');
});

test('empty review queue', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount({ role: 'staff' }));
  const { docs } = await firestore
    .collection('testSubmissions')
    .where('status', 'in', PENDING_STATUSES)
    .get();
  const seededDocs = docs.filter((snapshot) => snapshot.id.startsWith('dev-family-'));
  try {
    await Promise.all(seededDocs.map((snapshot) => snapshot.ref.delete()));
    await openStaffSection(page, 'Tests');
    await expect(page.getByText('All caught up')).toBeVisible();
  } finally {
    await Promise.all(seededDocs.map((snapshot) => snapshot.ref.set(snapshot.data())));
  }
  await captureScreen(page, 'review-queue-empty');
});
