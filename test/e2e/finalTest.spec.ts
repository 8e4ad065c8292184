import { createAccount, createChild, expect, loadCatalog, test, type Account } from '../support/playwright';

import type { Child } from '@domain/children';
import {
  chooseClips,
  getButton,
  openFromMore,
  openStaffSection,
  pickSampleVideo,
  submitForReview,
} from '../support/finalTestActions';
import { deleteSubmissions, writeSubmission } from '../support/finalTestData';

let account: Account;
let child: Child;

test.beforeEach(async () => {
  account = await createAccount();
  child = await createChild(account);
});

test.afterEach(() => deleteSubmissions(account));

test('blocks a draft with one clip missing and highlights that exercise', async ({ openDevice }) => {
  const { exercises } = await loadCatalog();
  const { page } = await openDevice(account);
  await openFromMore(page, 'Final test');
  await chooseClips(page, exercises.slice(0, -1));

  await getButton(page, 'Submit for review').click();

  await expect(getButton(page, /Clip missing/)).toContainText(exercises[exercises.length - 1].title);
  await expect(getButton(page, /Clip missing/)).toBeInViewport();
  await expect(page.getByText('Add the missing clip to submit.')).toBeVisible();
});

test('a pass gives the parent a diploma that opens offline from Downloads', async ({ openDevice }) => {
  const { exercises } = await loadCatalog();
  const diplomaName = `Zoë ${child.id.slice(0, 8)}`;
  const parent = await openDevice(account);
  await openFromMore(parent.page, 'Final test');
  await chooseClips(parent.page, exercises);
  await submitForReview(parent.page, diplomaName);
  await expect(parent.page.getByText('Clips sent')).toBeVisible();

  const staff = await openDevice(await createAccount({ role: 'staff' }));
  await openStaffSection(staff.page, 'Tests');
  await getButton(staff.page, new RegExp(diplomaName)).click();
  await expect(parent.page.getByText('With your instructor')).toBeVisible();
  await getButton(staff.page, `Watch the clip: ${exercises[0].title}`).click();
  await expect
    .poll(() => staff.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await getButton(staff.page, 'Close').click();
  await getButton(staff.page, 'Pass').click();
  await getButton(staff.page, 'Award diploma').click();

  await expect(parent.page.getByText('Mila passed!')).toBeVisible();
  await getButton(parent.page, 'Back').click();
  await expect(getButton(parent.page, /^Downloads/)).toContainText('1 offline');
  await parent.goOffline();
  await parent.relaunch();
  await openFromMore(parent.page, 'Downloads');
  await getButton(parent.page, new RegExp(`${diplomaName}’s diploma`))
    .first()
    .click();
  await expect(parent.page.getByText('Page 1 of 1')).toBeVisible();
});

test('a retry verdict returns the test with feedback, ready to send again', async ({ openDevice }) => {
  const diplomaName = `Mila ${child.id.slice(0, 8)}`;
  await writeSubmission(child, { diplomaName });
  const [{ page }, staff] = await Promise.all([
    openDevice(account),
    openDevice(await createAccount({ role: 'staff' })),
  ]);
  await openFromMore(page, 'Final test');

  await openStaffSection(staff.page, 'Tests');
  await getButton(staff.page, new RegExp(diplomaName)).click();
  await staff.page.getByLabel('Feedback for the parent').fill('Film the back float again.');
  await getButton(staff.page, 'Needs retry').click();

  await expect(page.getByText('Film the back float again.')).toBeVisible();
  await getButton(page, /^Back float/).click();
  await getButton(page, 'Replace clip: Back float').click();
  await pickSampleVideo(getButton(page, /^Choose a video/));
  await expect(page.getByText('6 of 6 clips ready')).toBeVisible();
  await submitForReview(page, diplomaName);
  await expect(page.getByText('Clips sent')).toBeVisible();
});
