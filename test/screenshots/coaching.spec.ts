import { subHours } from 'date-fns/subHours';
import { captureScreen } from '../support/captureScreen';
import { buildThreadDocuments, FAMILY_SUMMARY } from '../support/coachingBuilders';
import {
  chooseAttachment,
  deleteDocuments,
  openCoachingInbox,
  openCoachingThread,
  writeDocuments,
} from '../support/coachingData';
import { createAccount, createChild, expect, test } from '../support/playwright';

const QUESTION = 'Mila lifts her head as soon as she lies on her belly. Is that normal?';
const REPLY = 'Very normal! Go a little lower so she can see your eyes. Could you send me a short clip?';

function getTimeHoursAgo(hourCount: number): number {
  return subHours(new Date(), hourCount).getTime();
}

async function createFamilyWithThread() {
  const parent = await createAccount({ displayName: 'Sanne' });
  const child = await createChild(parent);
  await createChild(parent, { name: 'Teun' });
  await writeDocuments(
    buildThreadDocuments({ userId: parent.userId, childId: child.id }, [
      { text: QUESTION, createdAt: getTimeHoursAgo(2) },
      { text: REPLY, senderRole: 'staff', createdAt: getTimeHoursAgo(1) },
    ]),
  );
  return parent;
}

test('thread list and message states', async ({ openDevice }) => {
  const device = await openDevice(await createFamilyWithThread());
  const { page } = device;
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await page.getByRole('button', { name: 'Coaching 1 new reply' }).click();
  await captureScreen(page, 'coaching-list', { allSizes: true });
  await page.getByRole('button', { name: 'About Mila' }).click();
  await expect(page.getByText(REPLY, { exact: true })).toBeVisible();

  await chooseAttachment(page, 'photo', 'photos/pool.jpg');
  await expect(page.getByText('Photo ready to send')).toBeVisible();
  await captureScreen(page, 'coaching-attachment');
  await device.blockBackend();
  await sendButton.click();
  await expect(page.getByText('Not sent. Your photo is saved.')).toBeVisible();

  await device.setBackendLatency(25_000);
  await chooseAttachment(page, 'video', 'clips/floating-6s.mp4');
  await expect(page.getByText('Video ready to send')).toBeVisible();
  await sendButton.click();
  await expect(page.getByText(/^Sending/)).toBeVisible();
  await captureScreen(page, 'coaching-thread', { allSizes: true });
});

test('empty, emergency, loading and offline threads', async ({ openDevice }) => {
  const device = await openDevice(await createFamilyWithThread());
  const { page } = device;
  await openCoachingThread(page, 'Teun');
  await expect(page.getByText('How is Teun getting on?')).toBeVisible();
  await captureScreen(page, 'coaching-empty');
  await page.getByLabel('Write a message').fill('He went under and now he is hard to wake');
  await captureScreen(page, 'coaching-emergency');

  await page.getByRole('button', { name: 'Back' }).click();
  await device.blockBackend();
  await page.getByRole('button', { name: 'About Mila' }).click();
  await captureScreen(page, 'coaching-loading');
  await device.goOffline();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'coaching-offline');
});

test('staff inbox and thread', async ({ openDevice }) => {
  const staff = await createAccount({ role: 'staff', displayName: 'Nora' });
  const childNames = ['Lena', 'Maximiliana Wilhelmina van der Westhuize', 'ليلى'];
  const documents = childNames.flatMap((childName, index) =>
    buildThreadDocuments(
      { userId: `family-${staff.userId}`, childId: `child-${index}` },
      [{ text: QUESTION.replace('Mila', 'She'), createdAt: getTimeHoursAgo(70 - index * 20) }],
      { ...FAMILY_SUMMARY, childName },
    ),
  );
  await writeDocuments(documents);
  const { page } = await openDevice(staff);
  await openCoachingInbox(page);
  await expect(page.getByText(/waiting for a reply$/)).toBeVisible();
  await captureScreen(page, 'coaching-inbox', { allSizes: true });

  await page.getByRole('button', { name: /^Lena/ }).first().click();
  await page.getByLabel('Write a message').fill(REPLY);
  await captureScreen(page, 'coaching-staff-thread', { allSizes: true });
  await page.getByRole('button', { name: 'Close conversation' }).click();
  await captureScreen(page, 'coaching-staff-close');
  await page.getByRole('button', { name: 'Keep it open' }).click();

  await deleteDocuments(documents);
  await expect(page.getByText('This conversation was deleted')).toBeVisible();
  await captureScreen(page, 'coaching-deleted');
});
