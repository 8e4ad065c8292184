import type { SignedUpload } from '@domain/media';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { mediaAccessKeyId, mediaBucketUrl, mediaRegion, mediaSecretAccessKey } from '../shared/config';

/** Pass these to every function that uses this module, or the secret is missing in production. */
export const OBJECT_STORAGE_OPTIONS = { secrets: [mediaSecretAccessKey] };

export const UPLOAD_URL_LIFETIME_SEC = 5 * 60;
export const DOWNLOAD_URL_LIFETIME_SEC = 15 * 60;

const RETRY_COUNT = 3;
const DELETE_CONCURRENCY = 20;

interface ListObjectsResponse {
  ListBucketResult: { Contents?: { Key: string }[]; NextContinuationToken?: string };
}

const xmlParser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'Contents' });

function createClient(): AwsClient {
  return new AwsClient({
    service: 's3',
    region: mediaRegion.value(),
    accessKeyId: mediaAccessKeyId.value(),
    secretAccessKey: mediaSecretAccessKey.value(),
    retries: RETRY_COUNT,
  });
}

function getBucketUrl(): string {
  return mediaBucketUrl.value().replace(/\/+$/, '');
}

function getObjectUrl(mediaId: string): string {
  return `${getBucketUrl()}/${mediaId.split('/').map(encodeURIComponent).join('/')}`;
}

function assertSuccess(response: Response, operation: string): void {
  if (!response.ok) throw new Error(`${operation} returned status ${response.status}`);
}

export async function putObject(mediaId: string, bytes: Uint8Array, contentType: string): Promise<void> {
  const response = await createClient().fetch(getObjectUrl(mediaId), {
    method: 'PUT',
    headers: { 'content-type': contentType },
    // fetch accepts no view of a SharedArrayBuffer, and no caller passes one.
    body: bytes as Uint8Array<ArrayBuffer>,
  });
  assertSuccess(response, `PUT ${mediaId}`);
}

/** Returns null when the object does not exist. */
export async function getObjectSize(mediaId: string): Promise<number | null> {
  const response = await createClient().fetch(getObjectUrl(mediaId), { method: 'HEAD' });
  if (response.status === 404) return null;
  assertSuccess(response, `HEAD ${mediaId}`);
  return Number(response.headers.get('content-length'));
}

/** Succeeds when the object does not exist. */
export async function deleteObject(mediaId: string): Promise<void> {
  const response = await createClient().fetch(getObjectUrl(mediaId), { method: 'DELETE' });
  if (response.status !== 404) assertSuccess(response, `DELETE ${mediaId}`);
}

export async function listObjects(prefix: string): Promise<string[]> {
  const url = new URL(getBucketUrl());
  url.searchParams.set('list-type', '2');
  url.searchParams.set('prefix', prefix);

  const mediaIds: string[] = [];
  for (;;) {
    const response = await createClient().fetch(url);
    assertSuccess(response, `Listing prefix ${prefix}`);
    const { ListBucketResult: page } = xmlParser.parse(await response.text()) as ListObjectsResponse;
    mediaIds.push(...(page.Contents ?? []).map((object) => object.Key));
    if (!page.NextContinuationToken) return mediaIds;
    url.searchParams.set('continuation-token', page.NextContinuationToken);
  }
}

export async function deleteObjectsByPrefix(prefix: string): Promise<void> {
  // Without the slash, the prefix `users/a` would also match the objects of `users/ab`.
  if (!prefix.endsWith('/')) throw new Error(`prefix must end with "/", received "${prefix}"`);
  const mediaIds = await listObjects(prefix);
  for (let index = 0; index < mediaIds.length; index += DELETE_CONCURRENCY) {
    await Promise.all(mediaIds.slice(index, index + DELETE_CONCURRENCY).map(deleteObject));
  }
}

async function signUrl(
  method: 'GET' | 'PUT',
  mediaId: string,
  lifetimeSec: number,
  headers: Record<string, string> = {},
): Promise<string> {
  const url = new URL(getObjectUrl(mediaId));
  url.searchParams.set('X-Amz-Expires', String(lifetimeSec));
  // Without allHeaders, the content type and length are left out of the signature.
  const request = await createClient().sign(url, {
    method,
    headers,
    aws: { signQuery: true, allHeaders: true },
  });
  return request.url;
}

export function signDownloadUrl(mediaId: string): Promise<string> {
  return signUrl('GET', mediaId, DOWNLOAD_URL_LIFETIME_SEC);
}

/** The URL creates one object of exactly this type and size, and cannot overwrite it. */
export async function signUpload(
  mediaId: string,
  contentType: string,
  sizeBytes: number,
): Promise<SignedUpload> {
  const headers = { 'content-type': contentType, 'if-none-match': '*' };
  const signedHeaders = { ...headers, 'content-length': String(sizeBytes) };
  return { url: await signUrl('PUT', mediaId, UPLOAD_URL_LIFETIME_SEC, signedHeaders), headers };
}
