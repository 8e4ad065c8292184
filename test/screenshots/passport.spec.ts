import type { Child } from '@domain/children';
import type { Page } from '@playwright/test';
import { SAMPLE_ADVENTURES, writeAdventures } from '../../dev/seed/passport';
import { getAdventuresRef } from '../../functions/src/passport/adventureCollections';
import { captureScreen } from '../support/captureScreen';
import { openUnsyncedDevice } from '../support/openUnsyncedDevice';
import { pickFile } from '../support/pickFile';
import {
  completeLessons,
  createAccount,
  createChild,
  expect,
  loadCatalog,
  test,
} from '../support/playwright';

async function createFamily(childOverrides: Partial<Child> = {}) {
  const account = await createAccount();
  return { account, child: await createChild(account, childOverrides) };
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openPassport(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Passport' }).click();
}

test('a passport in use', async ({ openDevice }) => {
  const { account, child } = await createFamily();
  const earnedBeads: unknown[] = ['face', 'under', 'surface'];
  const lessons = (await loadCatalog()).lessons.filter((lesson) => earnedBeads.includes(lesson.beadKey));
  await completeLessons(
    child,
    lessons.map((lesson) => lesson.id),
  );
  await writeAdventures(account.userId, child.id, SAMPLE_ADVENTURES);
  const { page } = await openDevice(account);
  await openPassport(page);
  await expect(
    getButton(page, /Westside pool/)
      .locator('img')
      .last(),
  ).toBeVisible();
  await captureScreen(page, 'passport', { allSizes: true });

  await getButton(page, /^Little diver, unlocked/).click();
  await captureScreen(page, 'passport-stamp-unlocked');
  await getButton(page, 'Close').click();
  await getButton(page, /^10 outings, locked/).click();
  await captureScreen(page, 'passport-stamp-locked');
  await getButton(page, 'Close').click();

  await getButton(page, /Shell Bay/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'passport-timeline');
  await getButton(page, /Shell Bay/).click();
  await captureScreen(page, 'adventure', { allSizes: true });
  await getButton(page, 'Photo: Shell Bay').click();
  await captureScreen(page, 'media-viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete adventure').click();
  await captureScreen(page, 'adventure-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Edit adventure').click();
  await captureScreen(page, 'adventure-form-edit', { allSizes: true });
  await getButton(page, 'Change photo').click();
  await captureScreen(page, 'media-picker');
  await pickFile(getButton(page, 'Choose a photo'), 'clips/floating-6s.mp4');
  await expect(page.getByText(/We couldn’t use that file/)).toBeVisible();
  await captureScreen(page, 'media-picker-error');

  await getAdventuresRef(account.userId).doc(`${child.id}-3`).delete();
  await expect(page.getByRole('heading', { name: 'This adventure is gone' })).toBeVisible();
  await captureScreen(page, 'adventure-deleted');
});

test('an empty passport and its first adventure', async ({ openDevice }) => {
  const { account } = await createFamily({ name: 'Maximiliana Wilhelmina Theodora van Dijk' });
  const device = await openDevice(account);
  const { page, context } = device;
  await openPassport(page);
  await expect(getButton(page, 'Log your first adventure')).toBeVisible();
  await captureScreen(page, 'passport-empty', { allSizes: true });

  await context.grantPermissions([]);
  await getButton(page, 'Add adventure').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'adventure-form-denied', { allSizes: true });
  await getButton(page, 'Back').click();

  await context.grantPermissions(['camera']);
  await getButton(page, 'Add adventure').click();
  await expect(getButton(page, /^Take a photo/)).toBeVisible();
  await captureScreen(page, 'adventure-form', { allSizes: true });
  await page.getByLabel('Note (optional)').fill('Splash! '.repeat(40));
  await getButton(page, 'Save adventure').click();
  await captureScreen(page, 'adventure-form-errors');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'adventure-form-discard');
});

test('a passport that is loading', async ({ openDevice }) => {
  const { account } = await createFamily();
  const { page } = await openUnsyncedDevice(openDevice, account, 'adventures');
  await openPassport(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'passport-loading');
});

test('a passport offline', async ({ openDevice }) => {
  const { account, child } = await createFamily({ name: 'ليلى' });
  const sample = { photoName: 'sea', daysAgo: 3, place: 'شاطئ الكورنيش', note: 'أول مرة في البحر' };
  await writeAdventures(account.userId, child.id, [sample]);
  const device = await openDevice(account);
  const { page, context } = device;
  await context.route('**/adventure/*.jpg', (route) => route.abort());
  await openPassport(page);
  await expect(page.getByText('Couldn’t load')).toBeVisible();
  await device.goOffline();

  await getButton(page, 'Add adventure').click();
  await pickFile(getButton(page, /^Choose a photo/), 'photos/floating.jpg');
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save adventure').click();
  await page.getByText('Needs connection').scrollIntoViewIfNeeded();
  await captureScreen(page, 'passport-offline');

  await page.getByText('Needs connection').click();
  await getButton(page, /^Photo: /).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'media-viewer-offline');
});
