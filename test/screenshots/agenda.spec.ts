import {
  createAccount,
  createChild,
  expect,
  firestore,
  test,
  type Device,
  type OpenDevice,
} from '../support/playwright';

import type { Page } from '@playwright/test';
import { addYears } from 'date-fns/addYears';
import { buildAgendaEvent, MINUTE_MS } from '../support/agendaBuilders';
import { captureScreen } from '../support/captureScreen';
import { openCommunitySection } from '../support/communityNavigation';
import { openUnsyncedDevice } from '../support/openUnsyncedDevice';

async function openAgenda(openDevice: OpenDevice): Promise<Device> {
  const account = await createAccount();
  await createChild(account);
  const device = await openDevice(account);
  await openCommunitySection(device.page, 'Agenda');
  return device;
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('agenda', async ({ openDevice }) => {
  const device = await openAgenda(openDevice);
  const { page } = device;
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();
  await captureScreen(page, 'agenda-calendar', { allSizes: true });

  await pressButton(page, /, today/);
  await captureScreen(page, 'agenda-day');
  await pressButton(page, 'Show all');

  await pressButton(page, 'Hide the calendar');
  await captureScreen(page, 'agenda-list');

  await pressButton(page, 'first floats Live session');
  await captureScreen(page, 'agenda-session', { allSizes: true });
  await pressButton(page, 'Back');

  await pressButton(page, 'starfish Challenge');
  await captureScreen(page, 'agenda-challenge');
  await pressButton(page, 'Join challenge');
  await pressButton(page, 'Add reminder');
  await captureScreen(page, 'agenda-challenge-joined');
  await pressButton(page, 'Back');

  await device.goOffline();
  await captureScreen(page, 'agenda-offline');
});

test('live stream', async ({ openDevice }) => {
  const title = 'أسئلة وأجوبة: a title that is long enough to wrap onto a further line or two';
  const event = buildAgendaEvent({ title, startsAt: Date.now() + 9 * MINUTE_MS, streamPlaybackId: null });
  const eventRef = firestore.doc(`events/${event.id}`);
  const { page } = await openAgenda(openDevice);
  await eventRef.set(event);

  try {
    await pressButton(page, `${title} Live session`);
    await captureScreen(page, 'agenda-session-open');

    await pressButton(page, 'Watch live');
    await captureScreen(page, 'agenda-stream-not-ready');

    await eventRef.update({ streamPlaybackId: 'unknown' });
    await expect(page.getByText('The stream isn’t playing')).toBeVisible();
    await captureScreen(page, 'agenda-stream-error');

    await eventRef.update({ streamPlaybackId: 'sample-stream' });
    await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
    await captureScreen(page, 'agenda-stream');
  } finally {
    await eventRef.delete();
  }
  await expect(page.getByRole('button', { name: 'Open the agenda' })).toBeVisible();
  await captureScreen(page, 'agenda-event-deleted');
});

test('empty agenda', async ({ openDevice }) => {
  const device = await openAgenda(openDevice);

  // Every event has ended by then.
  await device.context.clock.setSystemTime(addYears(Date.now(), 2));
  await device.relaunch();
  await openCommunitySection(device.page, 'Agenda');

  await expect(device.page.getByRole('button', { name: 'Next month' })).toBeHidden();
  await expect(device.page.getByText('Nothing planned yet')).toBeVisible();
  await captureScreen(device.page, 'agenda-empty');
});

test('agenda before the first sync', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const device = await openUnsyncedDevice(openDevice, account, 'events');
  await openCommunitySection(device.page, 'Agenda');
  await expect(device.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(device.page, 'agenda-loading');

  await device.goOffline();
  await expect(device.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(device.page, 'agenda-error');
});

test('notifications denied', async ({ openDevice }) => {
  const { page } = await openAgenda(openDevice);
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));

  await pressButton(page, 'Remind me of Live Q&A: first floats');

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'agenda-notifications-denied', { allSizes: true });
});

test('agenda editor', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount({ role: 'staff' }));
  await pressButton(page, /staff/i);
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByText('Live Q&A: first floats')).toBeVisible();
  await captureScreen(page, 'agenda-editor');

  await pressButton(page, 'first floats');
  await captureScreen(page, 'agenda-form', { allSizes: true });
  await pressButton(page, 'Delete event');
  await captureScreen(page, 'agenda-form-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'New event');
  await page.getByLabel('Stream playback ID').fill('https://example.com/live');
  await pressButton(page, 'Publish event');
  await captureScreen(page, 'agenda-form-errors');
});
