import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { signDownloadUrl } from '../../functions/src/media/objectStorage';
import { getAdventuresRef } from '../../functions/src/passport/adventureCollections';
import { pickFile } from '../support/pickFile';
import { createAccount, createChild, expect, test, type Account } from '../support/playwright';

let account: Account;

test.beforeEach(async () => {
  account = await createAccount();
  await createChild(account);
});

async function openPassport(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Passport' }).click();
}

async function addAdventure(page: Page, photoName: string): Promise<void> {
  await page.getByRole('button', { name: 'Add adventure' }).click();
  await pickFile(page.getByRole('button', { name: 'Choose a photo' }), `photos/${photoName}.jpg`);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByLabel('Place (optional)').fill('Westside pool');
  await page.getByRole('button', { name: 'Save adventure' }).click();
}

async function downloadUploadedPhoto(): Promise<Buffer> {
  const readPhotoId = async () => (await getAdventuresRef(account.userId).get()).docs[0]?.get('photoId');
  await expect.poll(readPhotoId).toBeDefined();
  const response = await fetch(await signDownloadUrl(await readPhotoId()));
  return Buffer.from(await response.arrayBuffer());
}

test('with the camera denied, adding an adventure explains it and links to the settings', async ({
  openDevice,
}) => {
  const { page, context } = await openDevice(account);
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await openPassport(page);

  await page.getByRole('button', { name: 'Add adventure' }).click();

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('an adventure added offline outlasts a restart and uploads after reconnecting', async ({
  openDevice,
}) => {
  const device = await openDevice(account);
  const { page } = device;
  const timelineRow = page.getByRole('button', { name: /Westside pool/ });
  await openPassport(page);
  await device.goOffline();
  await addAdventure(page, 'pool');
  await expect(timelineRow).toContainText('Uploads when you’re online');

  await device.relaunch();
  await openPassport(page);
  await expect(timelineRow.locator('img').last()).toHaveJSProperty('naturalWidth', 960);
  await device.goOnline();

  expect(await sharp(await downloadUploadedPhoto()).metadata()).toMatchObject({ format: 'jpeg', width: 960 });
  await expect(timelineRow).not.toContainText('Upload');
});

test('a small geotagged photo is uploaded upright and without metadata', async ({ openDevice }) => {
  const { page } = await openDevice(account);
  await openPassport(page);

  // The file holds 300 by 400 pixels, an orientation tag that turns them, and GPS tags.
  await addAdventure(page, 'geotagged-sideways');

  const { width, height, orientation, exif, xmp } = await sharp(await downloadUploadedPhoto()).metadata();
  expect({ width, height, orientation, exif, xmp }).toEqual({ width: 400, height: 300 });
});
