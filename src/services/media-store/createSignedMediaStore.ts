import type { MediaUploadResponse, MediaUrlResponse, SignedUpload } from '@domain/media';
import { File } from 'expo-file-system';
import type { Backend } from '../backend/backend';
import { BackendError } from '../backend/BackendError';
import { assertUploadStatus } from './assertUploadStatus';
import type { MediaStore } from './mediaStore';

/** Without it, an iOS background session waits for a connection for days. */
export const UPLOAD_STALL_TIMEOUT_MS = 45_000;

/** Returns the HTTP status: `File.upload` also resolves on an error response. */
async function putFile(
  file: File,
  { url, headers }: SignedUpload,
  onProgress: (fraction: number) => void,
): Promise<number> {
  const controller = new AbortController();
  const startStallTimer = () => setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    const { status } = await file.upload(url, {
      httpMethod: 'PUT',
      headers,
      signal: controller.signal,
      onProgress: ({ bytesSent }) => {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress(bytesSent / file.size);
      },
    });
    return status;
  } catch (error) {
    // The native message can contain the signed URL, which must not reach a crash report.
    throw new BackendError(
      'unavailable',
      `PUT failed with ${error instanceof Error ? error.name : 'an error'}`,
    );
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Transfers media directly to the operator's S3 server, through URLs that our functions sign. */
export function createSignedMediaStore(backend: Pick<Backend, 'callFunction'>): MediaStore {
  return {
    async upload({ mediaId, uri }, onProgress) {
      const file = new File(uri);
      const request = { mediaId, sizeBytes: file.size };
      const { upload } = await backend.callFunction<MediaUploadResponse>('createMediaUpload', request);
      if (upload) assertUploadStatus(mediaId, await putFile(file, upload, onProgress));
      onProgress(1);
    },

    async getUrl(mediaId) {
      const { url } = await backend.callFunction<MediaUrlResponse>('getMediaUrl', { mediaId });
      return url;
    },

    async remove(mediaId) {
      await backend.callFunction('removeMedia', { mediaId });
    },
  };
}
