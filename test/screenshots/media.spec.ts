import { captureScreen } from '../support/captureScreen';
import { chooseAttachment, openCoachingThread } from '../support/coachingData';
import { pickFile } from '../support/pickFile';
import { createAccount, createChild, expect, test } from '../support/playwright';

test('picking and playing a video', async ({ openDevice }) => {
  const account = await createAccount();
  const child = await createChild(account);
  const { page, context } = await openDevice(account);
  await openCoachingThread(page, child.name);

  await chooseAttachment(page, 'video', 'clips/gliding-75s.mp4');
  await expect(page.getByText(/longer than 60 seconds/)).toBeVisible();
  await captureScreen(page, 'media-picker-too-long');

  await context.grantPermissions([]);
  await page.getByRole('button', { name: 'Record a video' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'media-picker-denied', { allSizes: true });

  await pickFile(page.getByRole('button', { name: 'Choose a video' }), 'clips/gliding-60s.mp4');
  await page.getByRole('button', { name: /, 1:00$/ }).click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await captureScreen(page, 'media-viewer-video');
});
