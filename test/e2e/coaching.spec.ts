import { getMessagesPath, getThreadPath } from '@domain/coaching';
import { chooseAttachment, openCoachingInbox, openCoachingThread } from '../support/coachingData';
import { createAccount, createChild, expect, firestore, test } from '../support/playwright';

test('a photo that failed offline outlasts a restart and is sent once by a retry', async ({ openDevice }) => {
  const parent = await createAccount();
  const child = await createChild(parent);
  const device = await openDevice(parent);
  const { page } = device;
  await openCoachingThread(page, child.name);
  await expect(page.getByText(`How is ${child.name} getting on?`)).toBeVisible();
  await device.goOffline();

  await chooseAttachment(page, 'photo', 'photos/pool.jpg');
  await expect(page.getByText('Photo ready to send')).toBeVisible();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Not sent. Your photo is saved.')).toBeVisible();

  await device.relaunch();
  await openCoachingThread(page, child.name);
  await expect(page.getByText('Not sent. Your photo is saved.')).toBeVisible();
  await device.goOnline();
  await expect(page.getByText(/You.re offline/)).toBeHidden();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(/^Sent · /)).toBeVisible();
  const messages = await firestore
    .collection(getMessagesPath({ userId: parent.userId, childId: child.id }))
    .get();
  expect(messages.docs.map((message) => message.get('media.kind'))).toEqual(['photo']);
});

test("staff watch a parent's video and their reply reaches the parent's Home", async ({ openDevice }) => {
  const parent = await createAccount();
  const child = await createChild(parent, { name: `Finn ${parent.userId.slice(0, 8)}` });
  const parentPage = (await openDevice(parent)).page;
  await openCoachingThread(parentPage, child.name);
  await chooseAttachment(parentPage, 'video', 'clips/floating-6s.mp4');
  await expect(parentPage.getByText('Video ready to send')).toBeVisible();
  await parentPage.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(parentPage.getByText(/^Sent · /)).toBeVisible();
  await parentPage.getByRole('button', { name: 'Back' }).click();
  await parentPage.getByRole('button', { name: 'Back' }).click();
  // The inbox is shared with other tests, and the longest wait puts this thread on its first page.
  await firestore
    .doc(getThreadPath({ userId: parent.userId, childId: child.id }))
    .update({ statusChangedAt: 0 });

  const staffPage = (await openDevice(await createAccount({ role: 'staff', displayName: 'Nora' }))).page;
  await openCoachingInbox(staffPage);
  await staffPage.getByRole('button', { name: child.name }).click();
  await staffPage.getByRole('button', { name: /^Video.*0:06/ }).click();
  await expect
    .poll(() => staffPage.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await staffPage.getByRole('button', { name: 'Close', exact: true }).click();
  await staffPage.getByLabel('Write a message').fill('Lovely and calm.');
  await staffPage.getByRole('button', { name: 'Send', exact: true }).click();

  await parentPage.getByRole('button', { name: 'Coaching 1 new reply' }).click();
  await parentPage.getByRole('button', { name: `About ${child.name}` }).click();
  await expect(parentPage.getByText('Lovely and calm.', { exact: true })).toBeVisible();
});

test('a video of 75 seconds is rejected before upload', async ({ openDevice }) => {
  const parent = await createAccount();
  const child = await createChild(parent);
  const { page } = await openDevice(parent);
  await openCoachingThread(page, child.name);

  await chooseAttachment(page, 'video', 'clips/gliding-75s.mp4');

  await expect(page.getByRole('alert')).toContainText('60 seconds');
  await expect(page.getByText('Video ready to send')).toBeHidden();
});
