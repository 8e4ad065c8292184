import { createAccount, createChild, expect, test, type OpenDevice } from '../support/playwright';

import type { BrowserContextOptions, Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { grantPosition, openCommunitySection } from '../support/communityNavigation';

async function signInParent(openDevice: OpenDevice, options: BrowserContextOptions): Promise<Page> {
  const account = await createAccount();
  await createChild(account);
  return (await openDevice(account, options)).page;
}

test('pool map with a position', async ({ openDevice }) => {
  const page = await signInParent(openDevice, grantPosition({ lat: 48.203, lng: 16.362 }));
  await openCommunitySection(page, 'Pool map');
  await expect(page.getByText('Nearest to you')).toBeVisible();
  await captureScreen(page, 'pools-map', { allSizes: true });

  await page.getByRole('button', { name: /^Pin: Familienbad Schweizergarten/ }).click();
  await captureScreen(page, 'pools-selected', { allSizes: true });

  await page.getByRole('button', { name: 'Data sources' }).click();
  await captureScreen(page, 'pools-sources');
});

test('pool map while locating', async ({ openDevice }) => {
  const page = await signInParent(openDevice, { permissions: ['geolocation'] });
  await page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await openCommunitySection(page, 'Pool map');
  await captureScreen(page, 'pools-loading');

  await expect(page.getByText('We can’t find you')).toBeVisible();
  await captureScreen(page, 'pools-unavailable');
});

test('pool map with location denied', async ({ openDevice }) => {
  const page = await signInParent(openDevice, { permissions: [] });
  await openCommunitySection(page, 'Pool map');
  await expect(page.getByText('Where do you swim?')).toBeVisible();
  await captureScreen(page, 'pools-denied', { allSizes: true });

  await page.getByLabel('Search for a town').fill('zzz');
  await expect(page.getByText('No town found')).toBeVisible();
  await captureScreen(page, 'pools-no-town');

  await page.getByLabel('Search for a town').fill('bor');
  await captureScreen(page, 'pools-town-search');

  await page.getByRole('button', { name: 'Bordeaux' }).click();
  await expect(page.getByText('No pools within 50 km yet')).toBeVisible();
  await captureScreen(page, 'pools-none-nearby');
});
