import { createSignedMediaStore } from '@/services/media-store/createSignedMediaStore';
import {
  DOWNLOAD_URL_LIFETIME_SEC,
  putObject,
  signDownloadUrl,
  signUpload,
} from '../../functions/src/media/objectStorage';
import {
  createMediaId,
  defineMediaStoreTests,
  defineObjectStorageTests,
  signingBackend,
} from '../support/mediaStoreContract';
import { startSeaweedFs, type SeaweedFs } from './startSeaweedFs';

jest.mock('expo-file-system', () => require('../fakes/fakeExpoFileSystem'));

const CONTENT = 'content';

let seaweedFs: SeaweedFs | undefined;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  process.env.MEDIA_BUCKET_URL = seaweedFs.bucketUrl;
});

afterAll(() => seaweedFs?.stop());

describe('the signed store', () => defineMediaStoreTests(() => createSignedMediaStore(signingBackend)));

describe('object storage', defineObjectStorageTests);

describe('an upload URL', () => {
  async function getPutStatus(changes: { body?: string; headers?: object } = {}): Promise<number> {
    const { url, headers } = await signUpload(createMediaId(), 'image/jpeg', CONTENT.length);
    const options = {
      method: 'PUT',
      headers: { ...headers, ...changes.headers },
      body: changes.body ?? CONTENT,
    };
    return (await fetch(url, options)).status;
  }

  test('accepts the signed type and size', async () => {
    expect(await getPutStatus()).toBe(200);
  });

  test('refuses another content type', async () => {
    expect(await getPutStatus({ headers: { 'content-type': 'text/html' } })).toBe(403);
  });

  test('refuses another size', async () => {
    expect(await getPutStatus({ body: `${CONTENT}!` })).toBe(403);
  });

  test('refuses a request that drops the condition against overwriting', async () => {
    expect(await getPutStatus({ headers: { 'if-none-match': '' } })).toBe(403);
  });
});

describe('a download', () => {
  async function putPhoto(): Promise<string> {
    const mediaId = createMediaId();
    await putObject(mediaId, Buffer.from(CONTENT), 'image/jpeg');
    return mediaId;
  }

  test('is refused without a signature', async () => {
    const response = await fetch(`${seaweedFs?.bucketUrl}/${await putPhoto()}`);

    expect(response.status).toBe(403);
  });

  test('is refused with the signature of another object', async () => {
    const [signedId, otherId] = [await putPhoto(), await putPhoto()];

    const response = await fetch((await signDownloadUrl(signedId)).replace(signedId, otherId));

    expect(response.status).toBe(403);
  });

  test('is refused after the lifetime of its URL', async () => {
    const mediaId = await putPhoto();
    jest.useFakeTimers({ now: Date.now() - (DOWNLOAD_URL_LIFETIME_SEC + 5) * 1000 });
    const url = await signDownloadUrl(mediaId);
    jest.useRealTimers();

    expect((await fetch(url)).status).toBe(403);
  });
});
