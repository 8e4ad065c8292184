import { buildUploadMediaId, getChildMediaPrefix } from '@domain/media';
import type { Adventure } from '@domain/passport';
import { randomUUID } from 'node:crypto';
import { getObjectSize, listObjects, putObject } from '../../functions/src/media/objectStorage';
import { getAdventuresRef, getDeletedAdventuresRef } from '../../functions/src/passport/adventureCollections';
import { getProgressRef } from '../../functions/src/progress/updateProgress';
import { callFunction, createChild, createMember, expectRefusal, type Member } from '../support/emulators';

let parent: Member;
let childId: string;

beforeAll(async () => {
  parent = await createMember();
});

beforeEach(async () => {
  childId = (await createChild(parent)).id;
});

function createPhotoId(userId = parent.userId): string {
  return buildUploadMediaId({ purpose: 'adventure', userId, childId }, randomUUID(), 'photo');
}

async function putPhoto(photoId = createPhotoId()): Promise<string> {
  await putObject(photoId, Buffer.from('photo'), 'image/jpeg');
  return photoId;
}

async function saveAdventure(overrides: Partial<Adventure> = {}): Promise<Adventure> {
  const details = { date: '2024-08-22', place: 'Shell Bay', note: 'First waves.', createdAt: 1 };
  const photoId = overrides.photoId ?? (await putPhoto());
  const adventure = { id: randomUUID(), childId, ...details, ...overrides, photoId };
  await callFunction(parent, 'saveAdventure', adventure);
  return adventure;
}

function deleteAdventure(adventureId: string, member = parent): Promise<unknown> {
  return callFunction(member, 'deleteAdventure', { adventureId });
}

async function readAdventure(adventureId: string): Promise<unknown> {
  return (await getAdventuresRef(parent.userId).doc(adventureId).get()).data();
}

async function readStamps(): Promise<Record<string, number>> {
  return (await getProgressRef(parent.userId, childId).get()).get('stamps');
}

describe('saveAdventure', () => {
  test('stores the adventure', async () => {
    const adventure = await saveAdventure();

    expect(await readAdventure(adventure.id)).toEqual(adventure);
  });

  test('unlocks the stamp for the first adventure', async () => {
    await saveAdventure();

    expect(Object.keys(await readStamps())).toEqual(['explorer']);
  });

  test('leaves the stamps unchanged when one adventure is saved five times', async () => {
    const adventure = await saveAdventure();
    const stampsBefore = await readStamps();

    for (let repeatCount = 0; repeatCount < 4; repeatCount++) await saveAdventure(adventure);

    expect(await readStamps()).toEqual(stampsBefore);
  });

  test('deletes a replaced photo', async () => {
    const adventure = await saveAdventure();

    await saveAdventure({ ...adventure, photoId: await putPhoto() });

    expect(await getObjectSize(adventure.photoId)).toBeNull();
  });

  test('keeps the photo when only the note changes', async () => {
    const adventure = await saveAdventure();

    await saveAdventure({ ...adventure, note: 'Salty.' });

    expect(await getObjectSize(adventure.photoId)).not.toBeNull();
  });

  test('keeps the replacement when a late edit names the replaced photo', async () => {
    const adventure = await saveAdventure();
    const { photoId } = await saveAdventure({ ...adventure, photoId: await putPhoto() });

    await saveAdventure({ ...adventure, note: 'Salty.' });

    expect(await readAdventure(adventure.id)).toEqual({ ...adventure, photoId, note: 'Salty.' });
  });

  test('refuses a photo of another family', async () =>
    expectRefusal(saveAdventure({ photoId: await putPhoto(createPhotoId(randomUUID())) }), 'mediaForbidden'));

  test('refuses a photo with another purpose', async () => {
    const photoId = await putPhoto(createPhotoId().replace('/adventure/', '/finalTest/'));

    await expectRefusal(saveAdventure({ photoId }), 'mediaForbidden');
  });

  test('refuses a photo that was not uploaded', () =>
    expectRefusal(saveAdventure({ photoId: createPhotoId() }), 'mediaMissing'));

  test('refuses a note of 301 characters', () =>
    expectRefusal(saveAdventure({ note: 'a'.repeat(301) }), 'invalidInput'));

  test('refuses a late edit of a deleted adventure', async () => {
    const adventure = await saveAdventure();
    await deleteAdventure(adventure.id);

    await expectRefusal(saveAdventure(adventure), 'adventureDeleted');
  });
});

describe('deleteAdventure', () => {
  test('deletes the document and the photo', async () => {
    const { id, photoId } = await saveAdventure();

    await deleteAdventure(id);

    expect([await readAdventure(id), await getObjectSize(photoId)]).toEqual([undefined, null]);
  });

  test('keeps the stamps', async () => {
    await deleteAdventure((await saveAdventure()).id);

    expect(await readStamps()).toHaveProperty('explorer');
  });

  test('leaves the adventure of another parent alone', async () => {
    const adventure = await saveAdventure();

    await deleteAdventure(adventure.id, await createMember());

    expect(await readAdventure(adventure.id)).toEqual(adventure);
  });
});

test('deleteChild leaves no adventure, marker or photo of the child', async () => {
  await saveAdventure();
  await deleteAdventure((await saveAdventure()).id);

  await callFunction(parent, 'deleteChild', { childId });

  const adventures = await getAdventuresRef(parent.userId).where('childId', '==', childId).get();
  const markers = await getDeletedAdventuresRef(parent.userId).where('childId', '==', childId).get();
  const photoIds = await listObjects(getChildMediaPrefix(parent.userId, childId));
  expect([adventures.size, markers.size, photoIds.length]).toEqual([0, 0, 0]);
});
