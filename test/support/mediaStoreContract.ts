import type { Backend } from '@/services/backend/backend';
import type { MediaStore } from '@/services/media-store/mediaStore';
import {
  buildUploadMediaId,
  getAccountMediaPrefix,
  MEDIA_FORMATS,
  parseMediaId,
  type MediaKind,
  type MediaUploadRequest,
} from '@domain/media';
import { randomBytes, randomUUID } from 'node:crypto';
import {
  deleteObject,
  deleteObjectsByPrefix,
  getObjectSize,
  listObjects,
  putObject,
  signDownloadUrl,
  signUpload,
} from '../../functions/src/media/objectStorage';
import { createTemporaryFile } from './localResources';

export function createMediaId(kind: MediaKind = 'photo', userId: string = randomUUID()): string {
  return buildUploadMediaId({ purpose: 'coaching', userId, childId: 'c1' }, randomUUID(), kind);
}

/**
 * The media functions without their access checks, which test/functions covers.
 * It signs even for a stored object, as the functions do when two attempts overlap.
 */
export const signingBackend: Pick<Backend, 'callFunction'> = {
  async callFunction<Result>(name: string, payload: object) {
    const { mediaId, sizeBytes } = payload as MediaUploadRequest;
    const { contentType } = MEDIA_FORMATS[parseMediaId(mediaId)?.kind ?? 'photo'];
    const handlers: Record<string, () => Promise<unknown>> = {
      createMediaUpload: async () => ({ upload: await signUpload(mediaId, contentType, sizeBytes) }),
      getMediaUrl: async () => ({ url: await signDownloadUrl(mediaId) }),
      removeMedia: () => deleteObject(mediaId),
    };
    return (await handlers[name]()) as Result;
  },
};

export function defineMediaStoreTests(getStore: () => MediaStore): void {
  async function uploadContent(mediaId: string, content: string | Uint8Array, onProgress = jest.fn()) {
    await getStore().upload({ mediaId, uri: createTemporaryFile(content) }, onProgress);
  }

  async function fetchMedia(mediaId: string, headers: Record<string, string> = {}): Promise<Response> {
    return fetch(await getStore().getUrl(mediaId), { headers });
  }

  test('serves the uploaded bytes', async () => {
    const mediaId = createMediaId('video');
    const bytes = randomBytes(2_000_000);
    await uploadContent(mediaId, bytes);

    const response = await fetchMedia(mediaId);

    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test.each(['photo', 'video'] as const)('serves a %s with its content type', async (kind) => {
    const mediaId = createMediaId(kind);
    await uploadContent(mediaId, 'content');

    const response = await fetchMedia(mediaId);

    expect(response.headers.get('content-type')).toBe(MEDIA_FORMATS[kind].contentType);
  });

  test('serves a byte range', async () => {
    const mediaId = createMediaId('video');
    await uploadContent(mediaId, '0123456789');

    const response = await fetchMedia(mediaId, { range: 'bytes=2-4' });

    expect([response.status, await response.text()]).toEqual([206, '234']);
  });

  test('reports a progress of 1 when the upload ends', async () => {
    const onProgress = jest.fn();

    await uploadContent(createMediaId(), 'content', onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('keeps the first bytes when an upload is repeated', async () => {
    const mediaId = createMediaId();
    await uploadContent(mediaId, 'first');

    await uploadContent(mediaId, 'second');

    expect(await (await fetchMedia(mediaId)).text()).toBe('first');
  });

  test('no longer serves a removed object', async () => {
    const mediaId = createMediaId();
    await uploadContent(mediaId, 'content');

    await getStore().remove(mediaId);

    expect((await fetchMedia(mediaId)).status).toBe(404);
  });

  test('removes an absent object without an error', async () => {
    await expect(getStore().remove(createMediaId())).resolves.toBeUndefined();
  });
}

/** Runs against the bucket that MEDIA_BUCKET_URL names. */
export function defineObjectStorageTests(): void {
  const putContent = (mediaId: string) => putObject(mediaId, Buffer.from('content'), 'image/jpeg');

  test('getObjectSize returns the size of a stored object', async () => {
    const mediaId = createMediaId();
    await putContent(mediaId);

    expect(await getObjectSize(mediaId)).toBe(7);
  });

  test('getObjectSize returns null for an absent object', async () => {
    expect(await getObjectSize(createMediaId())).toBeNull();
  });

  test('deleteObjectsByPrefix deletes more objects than one listing page holds', async () => {
    const userId = randomUUID();
    for (let batchIndex = 0; batchIndex < 21; batchIndex++) {
      await Promise.all(Array.from({ length: 50 }, () => putContent(createMediaId('photo', userId))));
    }

    await deleteObjectsByPrefix(getAccountMediaPrefix(userId));

    expect(await listObjects(getAccountMediaPrefix(userId))).toEqual([]);
  });

  test('deleteObjectsByPrefix keeps the objects of a user whose id starts with the same characters', async () => {
    const userId = randomUUID();
    const otherMediaId = createMediaId('photo', `${userId}2`);
    await putContent(otherMediaId);

    await deleteObjectsByPrefix(getAccountMediaPrefix(userId));

    expect(await getObjectSize(otherMediaId)).not.toBeNull();
  });
}
