import { getBeadLessons } from '@domain/catalog';
import type { Child } from '@domain/children';
import { getMessagesPath, getThreadPath, type CoachMessage, type ThreadKey } from '@domain/coaching';
import { buildUploadMediaId, type MediaAttachment } from '@domain/media';
import { randomUUID } from 'node:crypto';
import { coachingCleanup } from '../../functions/src/coaching/cleanup';
import { putObject } from '../../functions/src/media/objectStorage';
import {
  callFunction,
  completeLessons,
  createChild,
  createMember,
  expectRefusal,
  firestore,
  loadCatalog,
  type Member,
} from '../support/emulators';

let parent: Member;
let otherParent: Member;
let staff: Member;
let child: Child;
let key: ThreadKey;

beforeAll(async () => {
  parent = await createMember({ displayName: 'Sanne' });
  otherParent = await createMember();
  staff = await createMember({ role: 'staff', displayName: 'Nora' });
});

beforeEach(async () => {
  child = await createChild(parent);
  key = { userId: parent.userId, childId: child.id };
});

// Open threads would otherwise fill the first page of the inbox in other tests.
afterAll(() => coachingCleanup.deleteAccountData!(parent.userId));

function sendMessage(sender: Member, overrides: object = {}): Promise<CoachMessage> {
  return callFunction(sender, 'sendCoachMessage', {
    ...key,
    id: randomUUID(),
    text: 'Hello',
    media: null,
    ...overrides,
  });
}

async function getThread() {
  return (await firestore.doc(getThreadPath(key)).get()).data();
}

async function countMessages(): Promise<number> {
  return (await firestore.collection(getMessagesPath(key)).get()).size;
}

function buildPhoto(photoKey: ThreadKey): MediaAttachment {
  const mediaId = buildUploadMediaId({ purpose: 'coaching', ...photoKey }, randomUUID(), 'photo');
  return { mediaId, kind: 'photo', durationSec: null };
}

async function uploadPhoto(photoKey: ThreadKey): Promise<MediaAttachment> {
  const photo = buildPhoto(photoKey);
  await putObject(photo.mediaId, new Uint8Array([1, 2, 3]), 'image/jpeg');
  return photo;
}

describe('sendCoachMessage', () => {
  test("opens a thread with the child's birth date and beads", async () => {
    const faceLessons = getBeadLessons(await loadCatalog(), 'face');
    await completeLessons(
      child,
      faceLessons.map((lesson) => lesson.id),
    );

    await sendMessage(parent);

    expect(await getThread()).toMatchObject({
      status: 'open',
      family: {
        parentName: 'Sanne',
        childName: child.name,
        birthDate: child.birthDate,
        earnedBeadKeys: ['face'],
      },
    });
  });

  test('stores a repeated request once', async () => {
    const id = randomUUID();
    const firstResponse = await sendMessage(parent, { id });

    const secondResponse = await sendMessage(parent, { id });

    expect(secondResponse).toEqual(firstResponse);
    expect(await getThread()).toMatchObject({ messageCount: 1 });
  });

  test('numbers concurrent messages without a gap', async () => {
    await sendMessage(parent);

    const messages = await Promise.all([sendMessage(parent), sendMessage(staff)]);

    expect(messages.map((message) => message.sequence).sort()).toEqual([2, 3]);
  });

  test('ignores a forged sender role and name', async () => {
    const message = await sendMessage(parent, { senderRole: 'staff', senderName: 'Nora' });

    expect(message).toMatchObject({ senderRole: 'parent', senderName: 'Sanne' });
  });

  test("accepts a staff reply with media under the family's prefix", async () => {
    await sendMessage(parent);
    const media = await uploadPhoto(key);

    const message = await sendMessage(staff, { media });

    expect(message).toMatchObject({ senderRole: 'staff', userId: parent.userId, media });
  });

  test('refuses another parent', async () => {
    await sendMessage(parent);

    await expectRefusal(sendMessage(otherParent), 'notStaff');
  });

  test('refuses a staff message to a family that has not written', async () => {
    await expectRefusal(sendMessage(staff), 'threadNotFound');
  });

  test("refuses another family's media", async () => {
    const media = await uploadPhoto({ userId: otherParent.userId, childId: child.id });

    await expectRefusal(sendMessage(parent, { media }), 'mediaForbidden');
  });

  test('refuses media that was not uploaded', async () => {
    await expectRefusal(sendMessage(parent, { media: buildPhoto(key) }), 'mediaMissing');
  });

  test('refuses a message about a deleted child', async () => {
    await firestore.doc(`users/${parent.userId}/children/${child.id}`).set({ deletedAt: Date.now() });

    await expectRefusal(sendMessage(parent), 'childDeleted');
  });
});

test('another parent gets no URL for the media of a message', async () => {
  const media = await uploadPhoto(key);
  await sendMessage(parent, { media });

  await expectRefusal(callFunction(otherParent, 'getMediaUrl', { mediaId: media.mediaId }), 'mediaForbidden');
});

describe('markCoachThreadRead', () => {
  test.each([
    ['leaves a later reply unread', [1], 1],
    ['ignores an older count that arrives late', [2, 1], 2],
    ['cannot mark future replies read', [9], 2],
  ])('%s', async (_title, readReplyCounts, expectedCount) => {
    for (const sender of [parent, staff, staff]) await sendMessage(sender);

    for (const readReplyCount of readReplyCounts) {
      await callFunction(parent, 'markCoachThreadRead', { childId: child.id, readReplyCount });
    }

    expect(await getThread()).toMatchObject({ replyCount: 2, readReplyCount: expectedCount });
  });
});

describe('closeCoachThread', () => {
  beforeEach(() => sendMessage(parent));

  test('closes the thread', async () => {
    await callFunction(staff, 'closeCoachThread', { ...key, messageCount: 1 });

    expect(await getThread()).toMatchObject({ status: 'closed' });
  });

  test("is undone by the parent's next message", async () => {
    await callFunction(staff, 'closeCoachThread', { ...key, messageCount: 1 });

    await sendMessage(parent);

    expect(await getThread()).toMatchObject({ status: 'open' });
  });

  test('refuses when a message arrived that the staff member has not seen', async () => {
    await sendMessage(parent);

    await expectRefusal(
      callFunction(staff, 'closeCoachThread', { ...key, messageCount: 1 }),
      'threadChanged',
    );
  });

  test('refuses a parent', async () => {
    await expectRefusal(callFunction(parent, 'closeCoachThread', { ...key, messageCount: 1 }), 'notStaff');
  });
});

describe('deletion', () => {
  beforeEach(() => sendMessage(parent));

  test('of the child removes the thread and its messages', async () => {
    await callFunction(parent, 'deleteChild', { childId: child.id });

    expect([await getThread(), await countMessages()]).toEqual([undefined, 0]);
  });

  test('of the account removes the thread and its messages', async () => {
    await coachingCleanup.deleteAccountData!(parent.userId);

    expect([await getThread(), await countMessages()]).toEqual([undefined, 0]);
  });
});
