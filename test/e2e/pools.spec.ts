import { createAccount, createChild, expect, firestore, test } from '../support/playwright';

import { randomUUID } from 'node:crypto';
import { publishPoolCatalog, savePools } from '../../scripts/pools/poolStore';
import { grantPosition, openCommunitySection } from '../support/communityNavigation';

const VIENNA = { lat: 48.19731, lng: 16.35917 };

test('with location granted, bundled and imported pools show as pins with their distance', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const placeId = randomUUID();
  await createChild(account);
  await savePools([
    { placeId, name: `Lido ${placeId}`, lat: VIENNA.lat - 0.009, lng: VIENNA.lng, address: '1 Test Street' },
  ]);
  await publishPoolCatalog();
  const { page } = await openDevice(account, grantPosition(VIENNA));
  const requestTexts: string[] = [];
  page.on('request', (request) => requestTexts.push(request.url() + (request.postData() ?? '')));

  try {
    await openCommunitySection(page, 'Pool map');

    await expect(page.getByRole('button', { name: 'Pin: Stadthallenbad, 2.1 km' })).toBeVisible();
    await expect(page.getByRole('button', { name: `Pin: Lido ${placeId}, 1.0 km` })).toBeVisible();
    expect(requestTexts.filter((text) => /48\.19|16\.35/.test(text))).toEqual([]);
  } finally {
    await firestore.doc(`pools/${placeId}`).delete();
    await publishPoolCatalog();
  }
});

test('with location denied, a town typed without accents lists its nearest pools', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const { page } = await openDevice(account, { permissions: [] });
  await openCommunitySection(page, 'Pool map');

  await page.getByLabel('Search for a town').fill('modling');
  await page.getByRole('button', { name: 'Mödling Austria' }).click();

  await expect(page.getByRole('heading', { name: 'Nearest to Mödling' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Directions to Hietzinger Bad' })).toBeVisible();
});
