import { isConnectionError } from '@/services/backend/BackendError';
import {
  createSignedMediaStore,
  UPLOAD_STALL_TIMEOUT_MS,
} from '@/services/media-store/createSignedMediaStore';
import express from 'express';
import { readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { fileURLToPath } from 'node:url';
import { createMediaRouter } from '../../dev/server/mediaRouter';
import { createDevMediaStore } from '../../dev/stand-ins/createDevMediaStore';
import { createTemporaryDirectory, createTemporaryFile, startHttpServer } from '../support/localResources';
import {
  createMediaId,
  defineMediaStoreTests,
  defineObjectStorageTests,
  signingBackend,
} from '../support/mediaStoreContract';

jest.mock('expo-file-system', () => require('../fakes/fakeExpoFileSystem'));

/** The part of XMLHttpRequest that the dev store uses, which Node lacks. */
class FetchBackedRequest {
  upload = {};
  status = 0;
  onloadend = () => {};
  private target = { method: '', url: '' };
  private readonly headers: Record<string, string> = {};

  open(method: string, url: string): void {
    this.target = { method, url };
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  async send(body: ArrayBuffer): Promise<void> {
    const { method, url } = this.target;
    this.status = (await fetch(url, { method, headers: this.headers, body })).status;
    this.onloadend();
  }
}

let serverUrl: string;

beforeAll(async () => {
  serverUrl = await startHttpServer(express().use('/media', createMediaRouter(createTemporaryDirectory())));
});

beforeEach(() => {
  process.env.MEDIA_BUCKET_URL = `${serverUrl}/media`;
});

describe('the dev store', () => {
  const fetchHttp = fetch;

  beforeAll(() => {
    // Phones and browsers can also fetch a local URI.
    const fetchAnyUri = async (uri: string, options?: RequestInit) =>
      uri.startsWith('file:') ? new Response(readFileSync(fileURLToPath(uri))) : fetchHttp(uri, options);
    Object.assign(globalThis, { fetch: fetchAnyUri, XMLHttpRequest: FetchBackedRequest });
  });
  afterAll(() => Object.assign(globalThis, { fetch: fetchHttp }));

  defineMediaStoreTests(() => createDevMediaStore(serverUrl));
});

describe('the signed store', () => {
  defineMediaStoreTests(() => createSignedMediaStore(signingBackend));

  afterEach(() => jest.useRealTimers());

  /** Returns the error with which an upload to a server with `handleRequest` fails. */
  async function getUploadError(handleRequest: RequestListener): Promise<unknown> {
    process.env.MEDIA_BUCKET_URL = await startHttpServer(handleRequest);
    const file = { mediaId: createMediaId(), uri: createTemporaryFile('content') };
    return createSignedMediaStore(signingBackend)
      .upload(file, () => {})
      .catch((error: unknown) => error);
  }

  test('reports an error status as a retryable failure', async () => {
    const error = await getUploadError((_request, response) => response.writeHead(403).end());

    expect(isConnectionError(error)).toBe(true);
  });

  test('reports a dropped connection as a retryable failure', async () => {
    const error = await getUploadError((request) => request.destroy());

    expect(isConnectionError(error)).toBe(true);
  });

  test('aborts an upload that makes no progress', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    const error = await getUploadError(() => jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS));

    expect(isConnectionError(error)).toBe(true);
  });
});

describe('object storage on the dev server', () => {
  defineObjectStorageTests();

  test('refuses a key that is not a media id', async () => {
    const response = await fetch(`${serverUrl}/media/notes.txt`, { method: 'PUT', body: 'content' });

    expect(response.status).toBe(400);
  });
});
