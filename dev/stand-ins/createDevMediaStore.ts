import { BackendError } from '@/services/backend/BackendError';
import { assertUploadStatus } from '@/services/media-store/assertUploadStatus';
import type { MediaStore } from '@/services/media-store/mediaStore';

/** Returns the HTTP status, which is 0 without a connection. Unlike fetch, XMLHttpRequest reports progress. */
function putBytes(url: string, bytes: ArrayBuffer, onProgress: (fraction: number) => void): Promise<number> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / bytes.byteLength);
    request.onloadend = () => resolve(request.status);
    request.open('PUT', url);
    request.setRequestHeader('if-none-match', '*');
    request.send(bytes);
  });
}

/** Keeps media in the dev server's directory. It checks no access and signs nothing. */
export function createDevMediaStore(serverUrl: string): MediaStore {
  const getObjectUrl = (mediaId: string): string => `${serverUrl}/media/${mediaId}`;

  return {
    async upload({ mediaId, uri }, onProgress) {
      const bytes = await (await fetch(uri)).arrayBuffer();
      assertUploadStatus(mediaId, await putBytes(getObjectUrl(mediaId), bytes, onProgress));
      onProgress(1);
    },

    getUrl: (mediaId) => Promise.resolve(getObjectUrl(mediaId)),

    async remove(mediaId) {
      const response = await fetch(getObjectUrl(mediaId), { method: 'DELETE' }).catch(() => null);
      if (!response?.ok) throw new BackendError('unavailable', `DELETE ${mediaId} failed`);
    },
  };
}
