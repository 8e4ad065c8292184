import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { captureScreen } from '../support/captureScreen';
import { createCertificates, downloadFirstCourse, openDownloads } from '../support/downloadsPage';
import { createAccount, createChild, expect, firestore, loadCatalog, test } from '../support/playwright';

test('downloads before anything is saved', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const device = await openDevice(account);
  const { page } = device;
  await openDownloads(page);
  await captureScreen(page, 'downloads-empty');

  await device.goOffline();
  await captureScreen(page, 'downloads-offline');
  await page.getByRole('button', { name: /^Starter workbook/ }).click();
  await captureScreen(page, 'document-needs-connection');

  // A request that is never answered keeps the download running.
  await page.route(/\/media\/members\//, () => {});
  await device.goOnline();
  await expect(page.getByText('Downloading…')).toBeVisible();
  await captureScreen(page, 'document-downloading');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'downloads-downloading');
});

test('downloads with saved files', async ({ openDevice }) => {
  const account = await createAccount();
  const child = await createChild(account);
  await createCertificates(child, [
    'نور الهدى’s diploma',
    'Maximiliana Wilhelmina van der Westhuize’s diploma',
  ]);
  const { page } = await openDevice(account);
  await downloadFirstCourse(page);
  await openDownloads(page);
  await captureScreen(page, 'downloads', { allSizes: true });

  await page.getByRole('button', { name: /^Starter workbook/ }).click();
  await expect(page.getByText('Page 1 of 6')).toBeVisible();
  await captureScreen(page, 'document', { allSizes: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Options for Starter workbook' }).click();
  await captureScreen(page, 'downloads-options');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Delete all downloads' }).click();
  await captureScreen(page, 'downloads-delete-all');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Options for Face in' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'downloads-videos');
  const subscription = firestore.doc(`users/${account.userId}/entitlements/subscription`);
  await subscription.update({ expiresAt: Timestamp.fromMillis(1) });
  await expect(page.getByText('Locked', { exact: true }).last()).toBeVisible();
  await captureScreen(page, 'downloads-locked');
});

test('a locked document', async ({ openDevice }) => {
  const account = await createAccount({ subscription: 'none' });
  await createChild(account);
  const { files, courses } = await loadCatalog();
  const courseFile = {
    ...files[0],
    id: 'course-workbook',
    title: 'Course workbook',
    courseId: courses[0].id,
  };
  const manifestRef = firestore.doc('catalog/current');

  // The sample content has no file that belongs to a course.
  await manifestRef.update({ files: FieldValue.arrayUnion(courseFile) });
  try {
    const { page } = await openDevice(account);
    await openDownloads(page);
    await page.getByRole('button', { name: /^Course workbook/ }).waitFor();
    await page.goto(`/downloads/${courseFile.id}`);
    await expect(page.getByText('This is part of a course')).toBeVisible();
    await captureScreen(page, 'document-locked');
  } finally {
    await manifestRef.update({ files: FieldValue.arrayRemove(courseFile) });
  }
});

test('an unreadable document', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const { page } = await openDevice(account);
  // The size stays the same, so the download succeeds and only rendering fails.
  await page.route(/\/media\/members\/.*\.pdf/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.body()).fill(0) });
  });
  await openDownloads(page);
  await page.getByRole('button', { name: /^Starter workbook/ }).click();
  await expect(page.getByText('We couldn’t open this file')).toBeVisible();
  await captureScreen(page, 'document-unreadable');
});

test('a document that does not exist', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const { page } = await openDevice(account);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.goto('/downloads/removed');
  await expect(page.getByRole('heading', { name: 'Document' })).toBeVisible();
  await captureScreen(page, 'document-loading');

  await expect(page.getByText('We couldn’t find this file')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'document-not-found');
});
