import { getAccountMediaPrefix, getChildMediaPrefix } from '@domain/media';
import { randomUUID } from 'node:crypto';
import { getFunctionUrl } from '../../dev/settings';
import { deliverEvents, formatInstant } from '../support/accountData';
import {
  auth,
  callFunction,
  completeLessons,
  createChild,
  createMember,
  expectRefusal,
  firestore,
  loadCatalog,
  type Member,
} from '../support/emulators';
// Imported after the helpers above, which point the Admin SDK at the emulators.
import { loadCustomer } from '../../functions/src/account/customers';
import { getObjectSize, putObject } from '../../functions/src/media/objectStorage';

async function storePhoto(prefix: string): Promise<string> {
  const mediaId = `${prefix}${randomUUID()}.jpg`;
  await putObject(mediaId, new Uint8Array([1]), 'image/jpeg');
  return mediaId;
}

async function createChildWithData(member: Member) {
  const child = await createChild(member);
  await completeLessons(child, [(await loadCatalog()).lessons[0].id]);
  const photoId = await storePhoto(`${getChildMediaPrefix(member.userId, child.id)}adventure/`);
  return {
    childId: child.id,
    photoId,
    progressRef: firestore.doc(`users/${member.userId}/progress/${child.id}`),
  };
}

/** Emulator tokens are unsigned, so a test can backdate the sign-in. */
async function createBackdatedToken(member: Member, ageSec: number): Promise<string> {
  const [header, payload] = (await member.auth.currentUser!.getIdToken()).split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const backdatedClaims = { ...claims, auth_time: claims.auth_time - ageSec };
  return `${header}.${Buffer.from(JSON.stringify(backdatedClaims)).toString('base64url')}.`;
}

describe('updateDisplayName', () => {
  test('stores the trimmed name and no other field', async () => {
    const member = await createMember();

    await callFunction(member, 'updateDisplayName', { displayName: ' Sanne ', role: 'staff' });

    expect((await firestore.doc(`users/${member.userId}`).get()).data()).toMatchObject({
      displayName: 'Sanne',
      role: 'parent',
    });
  });

  test.each(['  ', 'a'.repeat(41)])('refuses the name %j', async (displayName) => {
    await expectRefusal(
      callFunction(await createMember(), 'updateDisplayName', { displayName }),
      'invalidInput',
    );
  });
});

describe('deleteChild', () => {
  async function readChild(member: Member, childId: string) {
    return (await firestore.doc(`users/${member.userId}/children/${childId}`).get()).data();
  }

  test('leaves only the deletion marker', async () => {
    const member = await createMember();
    const { childId, photoId, progressRef } = await createChildWithData(member);

    await callFunction(member, 'deleteChild', { childId });

    expect(await readChild(member, childId)).toEqual({ deletedAt: expect.any(Number) });
    expect((await progressRef.get()).exists).toBe(false);
    expect(await getObjectSize(photoId)).toBeNull();
  });

  test("keeps a sibling's data", async () => {
    const member = await createMember();
    const [child, sibling] = await Promise.all([createChild(member), createChildWithData(member)]);

    await callFunction(member, 'deleteChild', { childId: child.id });

    expect((await sibling.progressRef.get()).exists).toBe(true);
    expect(await getObjectSize(sibling.photoId)).toBe(1);
  });

  test('can be repeated for a child that never reached the server', async () => {
    const member = await createMember();

    await callFunction(member, 'deleteChild', { childId: 'unsent-child' });
    await callFunction(member, 'deleteChild', { childId: 'unsent-child' });

    expect(await readChild(member, 'unsent-child')).toHaveProperty('deletedAt');
  });

  test("does not touch another family's child", async () => {
    const [member, otherMember] = await Promise.all([createMember(), createMember()]);
    const child = await createChild(otherMember);

    await callFunction(member, 'deleteChild', { childId: child.id });

    expect(await readChild(otherMember, child.id)).toEqual(child);
  });
});

describe('deleteAccount', () => {
  test('removes the user document with every subcollection, and the sign-in', async () => {
    const member = await createMember();
    await createChildWithData(member);
    const userRef = firestore.doc(`users/${member.userId}`);

    await callFunction(member, 'deleteAccount');

    expect((await userRef.get()).exists).toBe(false);
    expect(await userRef.listCollections()).toEqual([]);
    await expect(auth.getUser(member.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('removes the media', async () => {
    const member = await createMember();
    const photoId = await storePhoto(`${getAccountMediaPrefix(member.userId)}posts/a-post/`);

    await callFunction(member, 'deleteAccount');

    expect(await getObjectSize(photoId)).toBeNull();
  });

  test('replaces the purchase history with the time of deletion', async () => {
    const member = await createMember();
    const data = { email: member.email, courseId: 'first-course' };
    await deliverEvents({ type: 'course.bought', timestamp: formatInstant(), data });

    await callFunction(member, 'deleteAccount');

    expect(await loadCustomer(member.email)).toEqual({ deletedAt: expect.any(Number) });
  });

  test('refuses a sign-in from ten minutes ago', async () => {
    const token = await createBackdatedToken(await createMember(), 600);

    const response = await fetch(getFunctionUrl('deleteAccount'), {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify({ data: {} }),
    });

    expect(await response.json()).toMatchObject({ error: { details: { reason: 'recentSignInRequired' } } });
  });
});
