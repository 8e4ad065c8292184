import { captureScreen } from '../support/captureScreen';
import { acceptSafetyPage, tapContinueCard, waitForPlayback } from '../support/lessonPage';
import { createAccount, createChild, expect, test, writeProgress } from '../support/playwright';

test('lesson', async ({ openDevice }) => {
  const account = await createAccount();
  const child = await createChild(account);
  await writeProgress(account.userId, child.id, [
    { lessonId: 'front-starfish', position: { positionSec: 95, updatedAt: Date.now() } },
  ]);
  const device = await openDevice(account);
  const { page } = device;

  await tapContinueCard(page);
  await acceptSafetyPage(page);
  await waitForPlayback(page);
  await captureScreen(page, 'lesson', { allSizes: true });

  await page.getByRole('button', { name: 'Speed 1×' }).click();
  await captureScreen(page, 'lesson-speed');
  await page.getByRole('radio', { name: /^0.5×/ }).click();

  await page.getByRole('button', { name: /^Mark as done/ }).click();
  await page.getByText('If it goes wrong').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lesson-done');

  await device.goOffline();
  await page.getByRole('button', { name: 'Next lesson' }).click();
  await captureScreen(page, 'lesson-offline');
});

test('lesson for a baby with a long name, locked and removed', async ({ openDevice }) => {
  const account = await createAccount({ subscription: 'expired', courseIds: ['crawl-and-backstroke'] });
  const birthDate = new Date().toISOString().slice(0, 10);
  await createChild(account, { name: 'Maximiliana-Wilhelmina van der Westhuize', birthDate });
  const { page } = await openDevice(account);

  await tapContinueCard(page);
  await acceptSafetyPage(page);
  await page.goto('/lessons/doggy-paddle');
  await expect(page.getByText(/^Usually from/)).toBeVisible();
  await captureScreen(page, 'lesson-young-child', { allSizes: true });

  await page.goto('/lessons/treasure-hunt');
  await expect(page.getByText('This lesson is locked')).toBeVisible();
  await captureScreen(page, 'lesson-locked');

  await page.goto('/lessons/removed');
  await expect(page.getByText('This lesson has moved on')).toBeVisible();
  await captureScreen(page, 'lesson-removed');
});

test('unplayable video', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const { page } = await openDevice(account);
  await page.route(/\.mp4/, (route) =>
    route.request().resourceType() === 'media' ? route.fulfill({ body: 'not a video' }) : route.fallback(),
  );

  await tapContinueCard(page);
  await acceptSafetyPage(page);
  await expect(page.getByText('The video won’t play')).toBeVisible();
  await captureScreen(page, 'lesson-unplayable');
});

test('first sync', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(null);
  await device.context.route(/google\.firestore/, (route) => route.abort());

  await device.signIn(account);
  await captureScreen(device.page, 'first-sync-loading');

  await device.goOffline();
  await captureScreen(device.page, 'first-sync-offline');
});
