import type { Page } from '@playwright/test';
import { FAMILY_LOGIN, LAPSED_LOGIN } from '../../dev/logins';
import { captureScreen } from '../support/captureScreen';
import {
  completeLessons,
  createAccount,
  createChild,
  expect,
  loadCatalog,
  test,
  VIEWPORTS,
} from '../support/playwright';

const LONG_NAME = 'Maximiliana Wilhelmina van der Zwemmerij';
const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';
const PORTRAIT_TABLET = { width: 820, height: 1180 };
const CELEBRATION_DURATION_MS = 1400;

async function waitForHome(page: Page): Promise<void> {
  await expect(page.getByText(/^\d of 8 beads$/)).toBeVisible();
}

async function openRoute(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Route' }).click();
  await expect(page.getByRole('tab', { name: /^Stage 1/ })).toBeVisible();
}

test('a family midway', async ({ openDevice }) => {
  const device = await openDevice(FAMILY_LOGIN);
  const { page } = device;
  await waitForHome(page);
  await captureScreen(page, 'home', { allSizes: true });
  await page.setViewportSize(PORTRAIT_TABLET);
  await expect(page.getByText('Mila’s water confidence')).toBeVisible();
  await page.screenshot({ path: 'artifacts/screenshots/home-portrait-tablet.png' });
  await page.setViewportSize(VIEWPORTS.phone);

  await page.getByRole('button', { name: /in progress$/ }).click();
  await captureScreen(page, 'bead-lessons', { allSizes: true });
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await openRoute(page);
  await captureScreen(page, 'route', { allSizes: true });
  await page.getByRole('tab', { name: /^Stage 1/ }).click();
  await captureScreen(page, 'route-finished-courses');

  await page.getByRole('tab', { name: 'Home' }).click();
  await device.goOffline();
  await captureScreen(page, 'home-offline');
});

test('a lapsed subscriber', async ({ openDevice }) => {
  const { page } = await openDevice(LAPSED_LOGIN);
  await waitForHome(page);
  await captureScreen(page, 'home-lapsed');

  await openRoute(page);
  await captureScreen(page, 'route-owned');
  await page.getByRole('tab', { name: /^Stage 2/ }).click();
  await captureScreen(page, 'route-locked', { allSizes: true });
});

test('a new child with a 40-character name and no access', async ({ openDevice }) => {
  const account = await createAccount({ subscription: 'none' });
  await createChild(account, { name: LONG_NAME });
  const { page } = await openDevice(account);
  await waitForHome(page);
  await captureScreen(page, 'home-new-long-name', { allSizes: true });

  await openRoute(page);
  await captureScreen(page, 'route-long-name');
});

test('a child with a right-to-left name who finished every lesson', async ({ openDevice }) => {
  const account = await createAccount();
  const child = await createChild(account, { name: RIGHT_TO_LEFT_NAME });
  await completeLessons(
    child,
    (await loadCatalog()).lessons.map((lesson) => lesson.id),
  );
  const { page } = await openDevice(account);
  await waitForHome(page);
  await captureScreen(page, 'home-complete-right-to-left');

  await page.getByRole('button', { name: /^Bead 1 of 8/ }).click();
  await captureScreen(page, 'bead-lessons-earned');
});

test('earning a bead', async ({ openDevice }) => {
  const account = await createAccount();
  const child = await createChild(account);
  const { lessons } = await loadCatalog();
  const lastSurfaceLessonIndex = lessons.findLastIndex((lesson) => lesson.beadKey === 'surface');
  await completeLessons(
    child,
    lessons.slice(0, lastSurfaceLessonIndex).map((lesson) => lesson.id),
  );
  const { page } = await openDevice(account);

  await page.getByRole('button', { name: /^(Start|Continue) lesson/ }).click();
  await page.getByRole('button', { name: /stay within reach/ }).click();
  await page.getByRole('button', { name: /^Mark .*done/ }).click();
  await expect(page.getByText('Mila can surface!')).toBeVisible();
  await page.waitForTimeout(CELEBRATION_DURATION_MS);
  await captureScreen(page, 'bead-earned', { allSizes: true });
});
