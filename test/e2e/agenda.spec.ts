import { createAccount, createChild, expect, firestore, test } from '../support/playwright';

import { buildAgendaEvent, MINUTE_MS } from '../support/agendaBuilders';
import { openCommunitySection } from '../support/communityNavigation';

let title: string;

test.beforeEach(() => {
  title = `Bubble day ${buildAgendaEvent().id.slice(0, 8)}`;
});

test.afterEach(async () => {
  const { docs } = await firestore.collection('events').where('title', '==', title).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
});

test('joining a challenge and adding a reminder schedules a notification 30 minutes before it', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const event = buildAgendaEvent({ type: 'challenge', title, streamPlaybackId: null });
  await Promise.all([createChild(account), firestore.doc(`events/${event.id}`).set(event)]);
  const { page } = await openDevice(account);
  const scheduleLogs: string[] = [];
  page.on(
    'console',
    (message) => message.text().startsWith('[notifier] schedule') && scheduleLogs.push(message.text()),
  );
  await openCommunitySection(page, 'Agenda');
  await page.getByRole('checkbox', { name: 'Challenges' }).click();
  await page.getByRole('button', { name: `${title} Challenge` }).click();

  await page.getByRole('button', { name: 'Join challenge' }).click();
  await page.getByRole('button', { name: 'Add reminder' }).click();

  const expectedTime = new Date(event.startsAt - 30 * MINUTE_MS).toISOString();
  const joinRef = firestore.doc(`users/${account.userId}/challengeJoins/${event.id}`);
  await expect
    .poll(() => scheduleLogs)
    .toEqual([`[notifier] schedule event-${event.id} at ${expectedTime}: ${title}`]);
  await expect.poll(async () => (await joinRef.get()).exists).toBe(true);
});

test('an event that staff publish appears in the open agenda of a parent', async ({ openDevice }) => {
  const [parent, staff] = await Promise.all([createAccount(), createAccount({ role: 'staff' })]);
  await createChild(parent);
  const { page: parentPage } = await openDevice(parent);
  await openCommunitySection(parentPage, 'Agenda');
  const { page: staffPage } = await openDevice(staff);
  await staffPage.getByRole('button', { name: /staff/i }).click();
  await staffPage.getByRole('tab', { name: 'Agenda' }).click();

  await staffPage.getByRole('button', { name: 'New event' }).click();
  await staffPage.getByLabel('Title').fill(title);
  await staffPage.getByRole('button', { name: 'Publish event' }).click();

  await expect(parentPage.getByRole('button', { name: `${title} Live session` })).toBeVisible();
});
