import { MEDIA_FORMATS, type MediaUploadResponse, type MediaUrlResponse } from '@domain/media';
import { randomUUID } from 'node:crypto';
import { getObjectSize, putObject } from '../../functions/src/media/objectStorage';
import {
  callFunction,
  createChild,
  createClient,
  createMember,
  expectRefusal,
  firestore,
  type Client,
  type Member,
} from '../support/emulators';

let owner: Member;
let otherParent: Member;
let staff: Member;
let childId: string;

beforeAll(async () => {
  owner = await createMember();
  otherParent = await createMember({ subscription: 'expired', courseIds: ['owned-course'] });
  staff = await createMember({ role: 'staff' });
  childId = (await createChild(owner)).id;
});

function createChildMediaId(purpose: string, extension = 'jpg', mediaChildId = childId): string {
  return `users/${owner.userId}/children/${mediaChildId}/${purpose}/${randomUUID()}.${extension}`;
}

async function putContent(mediaId: string): Promise<string> {
  await putObject(mediaId, Buffer.from('content'), 'image/jpeg');
  return mediaId;
}

/** Stores a photo for a post that exists with `postFields`, or for one that is not published yet. */
async function putPostPhoto(postFields: object | null): Promise<string> {
  const postId = randomUUID();
  if (postFields) await firestore.doc(`posts/${postId}`).set({ userId: owner.userId, ...postFields });
  return putContent(`users/${owner.userId}/posts/${postId}/photo.jpg`);
}

function getUrl(client: Client, mediaId: string): Promise<MediaUrlResponse> {
  return callFunction(client, 'getMediaUrl', { mediaId });
}

function createUpload(client: Client, mediaId: string, sizeBytes = 7): Promise<MediaUploadResponse> {
  return callFunction(client, 'createMediaUpload', { mediaId, sizeBytes });
}

describe('getMediaUrl', () => {
  test('gives the owner a URL that serves the object', async () => {
    const { url } = await getUrl(owner, await putContent(createChildMediaId('adventure')));

    expect(await (await fetch(url)).text()).toBe('content');
  });

  test.each(['adventure', 'coaching', 'finalTest', 'diploma'])(
    'refuses %s media to another parent',
    (purpose) => expectRefusal(getUrl(otherParent, createChildMediaId(purpose)), 'mediaForbidden'),
  );

  test('refuses passport media to staff', () =>
    expectRefusal(getUrl(staff, createChildMediaId('adventure')), 'mediaForbidden'));

  test('gives staff a URL for coaching media', async () => {
    await expect(getUrl(staff, createChildMediaId('coaching'))).resolves.toHaveProperty('url');
  });

  test('refuses a signed-out client', async () => {
    await expect(getUrl(createClient(), 'members/file.pdf')).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test('refuses a malformed mediaId', () =>
    expectRefusal(getUrl(owner, 'members/../file.pdf'), 'invalidInput'));

  test('gives a lapsed subscriber a URL for an owned course', async () => {
    await expect(getUrl(otherParent, 'courses/owned-course/video.mp4')).resolves.toHaveProperty('url');
  });

  test('refuses another course to a lapsed subscriber', () =>
    expectRefusal(getUrl(otherParent, 'courses/other-course/video.mp4'), 'mediaForbidden'));

  test('gives any member a URL for the photo of a visible post', async () => {
    await expect(getUrl(otherParent, await putPostPhoto({ hidden: false }))).resolves.toHaveProperty('url');
  });

  test('refuses the photo of a hidden post to a member', async () =>
    expectRefusal(getUrl(otherParent, await putPostPhoto({ hidden: true })), 'mediaForbidden'));

  test('refuses a photo that is stored under the id of another author’s post', async () => {
    const mediaId = await putPostPhoto({ userId: staff.userId, hidden: false });

    await expectRefusal(getUrl(otherParent, mediaId), 'mediaForbidden');
  });
});

describe('createMediaUpload', () => {
  test('signs the type, the size and the condition against overwriting', async () => {
    const { upload } = await createUpload(owner, createChildMediaId('finalTest', 'mp4'));

    expect(new URL(upload?.url ?? '').searchParams.get('X-Amz-SignedHeaders')).toBe(
      'content-length;content-type;host;if-none-match',
    );
  });

  test('signs nothing for an object that exists', async () => {
    const mediaId = await putContent(createChildMediaId('finalTest', 'mp4'));

    expect(await createUpload(owner, mediaId)).toEqual({ upload: null });
  });

  test('lets staff upload a coaching reply under the family’s prefix', async () => {
    expect((await createUpload(staff, createChildMediaId('coaching'))).upload).not.toBeNull();
  });

  test('refuses another parent', () =>
    expectRefusal(createUpload(otherParent, createChildMediaId('coaching')), 'mediaForbidden'));

  test('refuses a format other than JPEG and MP4', () =>
    expectRefusal(createUpload(owner, createChildMediaId('coaching', 'html')), 'mediaForbidden'));

  test('refuses a photo over the size limit', () =>
    expectRefusal(
      createUpload(owner, createChildMediaId('adventure'), MEDIA_FORMATS.photo.maxSizeBytes + 1),
      'mediaTooLarge',
    ));

  test('refuses an upload for a deleted child', async () => {
    const deletedChildId = randomUUID();
    await firestore.doc(`users/${owner.userId}/children/${deletedChildId}`).set({ deletedAt: Date.now() });

    await expectRefusal(
      createUpload(owner, createChildMediaId('adventure', 'jpg', deletedChildId)),
      'childDeleted',
    );
  });
});

describe('removeMedia', () => {
  test('removes the photo of a post that was never published', async () => {
    const mediaId = await putPostPhoto(null);

    await callFunction(owner, 'removeMedia', { mediaId });

    expect(await getObjectSize(mediaId)).toBeNull();
  });

  test.each(['coaching', 'finalTest', 'diploma'])('refuses %s media to its owner', (purpose) =>
    expectRefusal(
      callFunction(owner, 'removeMedia', { mediaId: createChildMediaId(purpose) }),
      'mediaForbidden',
    ),
  );

  test('refuses an adventure photo to another parent', () =>
    expectRefusal(
      callFunction(otherParent, 'removeMedia', { mediaId: createChildMediaId('adventure') }),
      'mediaForbidden',
    ));
});
