import { createAccount, createChild, expect, test } from '../support/playwright';

import type { Workshop } from '@domain/workshops';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { resolveWorkshop } from '../../functions/src/workshops/resolveWorkshop';
import { captureScreen } from '../support/captureScreen';
import { getButton, openFromMore, openStaffSection } from '../support/finalTestActions';
import { openUnsyncedDevice } from '../support/openUnsyncedDevice';
import { buildWorkshop } from '../support/workshopBuilders';
import {
  createTicket,
  createWorkshop,
  deleteCreatedWorkshops,
  reserveWorkshopId,
} from '../support/workshopData';

const LONG_NAME = 'Maximiliana Wilhelmina van der Westhuize';
const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';
const SLOT = { groupName: 'Otters', startTime: '10:30' };

function createWorkshopIn(dayCount: number, overrides: Partial<Workshop>): Promise<Workshop> {
  const date = formatISO(addDays(new Date(), dayCount), { representation: 'date' });
  return createWorkshop(
    resolveWorkshop(
      buildWorkshop({ id: reserveWorkshopId(), date, timeZone: 'Europe/London', ...overrides }),
    ),
  );
}

test.afterEach(deleteCreatedWorkshops);

test('tickets', async ({ openDevice }) => {
  const account = await createAccount();
  const { userId } = account;
  await createChild(account);
  await createChild(account, { name: 'Teun', birthDate: '2026-04-02' });
  const device = await openDevice(account);
  const { page } = device;
  await openFromMore(page, 'Workshops');
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await captureScreen(page, 'workshops-empty');

  const child = { name: 'Mila', ageMonths: 57, swimLevel: 'floats' } as const;
  await createTicket(await createWorkshopIn(6, { title: 'Glide like an otter' }), {
    userId,
    child,
    slot: SLOT,
  });
  await createTicket(await createWorkshopIn(20, { title: 'Baby bubbles', timeZone: 'Europe/Amsterdam' }), {
    userId,
  });
  await expect(getButton(page, 'Add your child’s details')).toBeVisible();
  await captureScreen(page, 'workshops-tickets', { allSizes: true });

  await getButton(page, 'Add your child’s details').click();
  await getButton(page, 'Teun').click();
  await captureScreen(page, 'workshops-child-details', { allSizes: true });

  await page.getByLabel('Child’s name').fill('');
  await page.getByLabel('Age in years').fill('40');
  await getButton(page, 'Save details').click();
  await captureScreen(page, 'workshops-child-details-errors');
});

test('locked, past and unpublished tickets, offline', async ({ openDevice }) => {
  const account = await createAccount();
  const { userId } = account;
  await createChild(account);
  const child = { name: LONG_NAME, ageMonths: 7, swimLevel: 'newToWater' } as const;
  await createTicket(await createWorkshopIn(1, { title: 'Baby bubbles' }), { userId, child });
  await createTicket(await createWorkshopIn(-30, { title: 'Winter dip' }), { userId, child, slot: SLOT });
  await createTicket(buildWorkshop({ id: 'unpublished' }), { userId });
  const device = await openDevice(account);
  await openFromMore(device.page, 'Workshops');
  await expect(device.page.getByText('Winter dip')).toBeVisible();
  await device.goOffline();
  await captureScreen(device.page, 'workshops-locked-offline');
});

test('tickets before the first sync', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const device = await openUnsyncedDevice(openDevice, account, 'tickets');
  await openFromMore(device.page, 'Workshops');
  await expect(device.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(device.page, 'workshops-loading');

  await device.goOffline();
  await expect(device.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(device.page, 'workshops-error');
});

test('slot assignment', async ({ openDevice }) => {
  const workshop = await createWorkshopIn(3, { title: 'Glide like an otter' });
  const { page } = await openDevice(await createAccount({ role: 'staff' }));
  await openStaffSection(page, 'Slots');
  await expect(getButton(page, /Glide like an otter/)).toBeVisible();
  await captureScreen(page, 'staff-workshops', { allSizes: true });

  await getButton(page, /Glide like an otter/).click();
  await expect(page.getByText('No tickets sold yet')).toBeVisible();
  await captureScreen(page, 'staff-slots-empty');

  await createTicket(workshop, { child: { name: 'Jonas', ageMonths: 41, swimLevel: 'floats' }, slot: SLOT });
  await createTicket(workshop, {
    child: { name: RIGHT_TO_LEFT_NAME, ageMonths: 14, swimLevel: 'newToWater' },
  });
  await createTicket(workshop, { child: { name: LONG_NAME, ageMonths: 55, swimLevel: 'swims' } });
  await createTicket(workshop);
  await page.getByRole('checkbox', { name: /No details yet/ }).waitFor();
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await page.getByRole('checkbox', { name: /Jonas/ }).click();
  await captureScreen(page, 'staff-slots', { allSizes: true });

  await getButton(page, 'Assign 2 tickets').click();
  await captureScreen(page, 'staff-slots-sheet');

  await getButton(page, 'Close').click();
  await getButton(page, 'Edit workshop').click();
  await captureScreen(page, 'staff-workshop-edit');
});

test('new workshop', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount({ role: 'staff' }));
  await openStaffSection(page, 'Slots');
  await getButton(page, 'New workshop').click();
  await getButton(page, 'Save workshop').click();
  await captureScreen(page, 'staff-workshop-errors');

  await page.getByLabel('Title', { exact: true }).fill('Summer splash');
  await getButton(page, 'Back').click();
  await getButton(page, 'New workshop').click();
  await expect(getButton(page, 'Discard changes')).toBeVisible();
  await captureScreen(page, 'staff-workshop-restored-draft');
});
