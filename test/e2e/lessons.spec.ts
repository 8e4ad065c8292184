import type { Child } from '@domain/children';
import { formatDuration } from '@domain/duration';
import {
  acceptSafetyPage,
  readVideoTime,
  seekTo,
  tapContinueCard,
  waitForPlayback,
} from '../support/lessonPage';
import {
  completeLessons,
  createAccount,
  createChild,
  expect,
  firestore,
  test,
  VIEWPORTS,
  writeProgress,
} from '../support/playwright';

async function readProgress({ userId, id }: Child) {
  return (await firestore.doc(`users/${userId}/progress/${id}`).get()).data();
}

test('a new account sets up a child and sees eight empty beads', async ({ openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice({ ...account, email: ` ${account.email.toUpperCase()} ` });

  await page.getByLabel('Name', { exact: true }).fill('Mila');
  await page.getByRole('button', { name: 'Start Mila’s route' }).click();

  await expect(page.getByRole('button', { name: /^Bead \d of 8, .*not started/ })).toHaveCount(8);
});

test('a lesson paused at 2:10 on the phone resumes there on a tablet', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const { page: phone } = await openDevice(account);
  await tapContinueCard(phone);
  await acceptSafetyPage(phone);
  await waitForPlayback(phone);
  await phone.getByRole('button', { name: 'Pause' }).click();
  const positionSec = await seekTo(phone, 130);

  const { page: tablet } = await openDevice(account, { viewport: VIEWPORTS.tablet });
  await expect(tablet.getByText(`${formatDuration(positionSec)} of`)).toBeVisible();
  await tapContinueCard(tablet);
  await acceptSafetyPage(tablet);
  await waitForPlayback(tablet);

  const playedFromSec = await tablet
    .locator('video')
    .evaluate((video: HTMLVideoElement) =>
      video.played.length > 0 ? video.played.start(0) : video.currentTime,
    );
  expect(Math.abs(playedFromSec - 130)).toBeLessThanOrEqual(2);
});

test('the last face lesson earns the bead and its stamp', async ({ openDevice }) => {
  const account = await createAccount();
  const child = await createChild(account);
  await completeLessons(child, ['trickles-and-cues', 'blowing-bubbles']);
  await writeProgress(account.userId, child.id, [{ lessonId: 'face-in', openedAt: Date.now() }]);
  const { page } = await openDevice(account);
  await tapContinueCard(page);
  await acceptSafetyPage(page);

  await page.getByRole('button', { name: 'Mark as done for Mila' }).click();
  await page.getByRole('button', { name: 'Keep going' }).click();

  await expect(page.getByRole('button', { name: /^Bead 1 of 8, .*earned/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Bead 2 of 8, .*in progress/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expect(page.getByLabel(/^First splash.*\bunlocked/i)).toBeVisible();
  await expect
    .poll(() => readProgress(child))
    .toMatchObject({ stamps: { 'first-splash': expect.any(Number) } });
});

test('a lapsed subscriber plays the owned course and finds another locked', async ({ openDevice }) => {
  const account = await createAccount({ subscription: 'expired', courseIds: ['bath-beginnings'] });
  await createChild(account);
  const { page } = await openDevice(account);

  await tapContinueCard(page);
  await acceptSafetyPage(page);
  await expect.poll(() => readVideoTime(page)).toBeGreaterThan(0);

  await page.goto('/lessons/treasure-hunt');
  await expect(page.getByText('This lesson is locked')).toBeVisible();
});

test('a position reached offline outlasts a force-close and reaches the server', async ({ openDevice }) => {
  const account = await createAccount();
  const child = await createChild(account);
  await createChild(account, { name: 'Teun' });
  const position = { positionSec: 30, updatedAt: Date.now() };
  await writeProgress(account.userId, child.id, [{ lessonId: 'face-in', position }]);
  const device = await openDevice(account);
  const { page } = device;
  await tapContinueCard(page);
  await acceptSafetyPage(page);
  await waitForPlayback(page);
  await page.getByRole('button', { name: 'Pause' }).click();

  await device.goOffline();
  const positionSec = await seekTo(page, 105);
  await device.relaunch();

  await expect(page.getByText(`${formatDuration(positionSec)} of`)).toBeVisible();
  await page.getByRole('button', { name: 'Mila, switch child' }).click();
  await expect(page.getByText('Teun')).toBeVisible();
  await device.goOnline();
  await expect.poll(() => readProgress(child)).toMatchObject({ lessons: { 'face-in': { positionSec } } });
});
