import { assertDownloadSize } from '@/services/file-storage/assertDownloadSize';
import type { DownloadOptions, FileStorage } from '@/services/file-storage/fileStorage';

const CACHE_NAME = 'preview-files';

function getCacheKey(path: string): string {
  return new URL(`/${path}`, location.origin).href;
}

async function fetchBlob(
  url: string,
  { expectedSizeBytes, onProgress, signal }: DownloadOptions,
): Promise<Blob> {
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);

  const sizeBytes = expectedSizeBytes ?? Number(response.headers.get('content-length'));
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.byteLength;
      if (sizeBytes > 0) onProgress?.(Math.min(1, receivedBytes / sizeBytes));
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(byteCounter), { headers: response.headers }).blob();
}

/** Keeps files in the Cache API, which outlasts a reload, and hands them out as object URLs. */
export function createBrowserFileStorage(): FileStorage {
  const objectUrls = new Map<string, string>();

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(path), new Response(blob));
    objectUrls.delete(getCacheKey(path));
  }

  async function getUri(path: string): Promise<string | null> {
    const key = getCacheKey(path);
    const response = await caches.match(key, { cacheName: CACHE_NAME });
    if (!response) return null;
    const objectUrl = objectUrls.get(key) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(key, objectUrl);
    return objectUrl;
  }

  return {
    getUri,

    async importFile(sourceUri, path) {
      await writeBlob(path, await (await fetch(sourceUri)).blob());
    },

    async download(url, path, options = {}) {
      const blob = await fetchBlob(url, options);
      assertDownloadSize(blob.size, options.expectedSizeBytes);
      await writeBlob(path, blob);
    },

    async remove(path) {
      const cache = await caches.open(CACHE_NAME);
      const key = getCacheKey(path);
      const requests = (await cache.keys()).filter(({ url }) => url === key || url.startsWith(`${key}/`));
      await Promise.all(requests.map((request) => cache.delete(request)));
    },

    async getAvailableBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async share(path) {
      const uri = await getUri(path);
      if (!uri) throw new Error(`No file is stored at ${path}`);
      const link = document.createElement('a');
      link.href = uri;
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
