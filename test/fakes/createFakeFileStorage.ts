import type { FileStorage } from '@/services/file-storage/fileStorage';

export interface FakeFileStorage extends FileStorage {
  /** Maps each stored path to the URI or URL that it came from. */
  files: Map<string, string>;
  documentDirectoryUri: string;
  availableBytes: number;
  /** While it is set, every download rejects with it. */
  downloadFailure: Error | null;
  sharedPaths: string[];
}

export function createFakeFileStorage(): FakeFileStorage {
  const storage: FakeFileStorage = {
    files: new Map(),
    documentDirectoryUri: 'file:///documents',
    availableBytes: 10_000_000_000,
    downloadFailure: null,
    sharedPaths: [],

    getUri: async (path) => (storage.files.has(path) ? `${storage.documentDirectoryUri}/${path}` : null),

    async importFile(sourceUri, path) {
      storage.files.set(path, sourceUri);
    },

    async download(url, path, { onProgress, signal } = {}) {
      if (signal?.aborted) throw Object.assign(new Error('The download was aborted'), { name: 'AbortError' });
      if (storage.downloadFailure) throw storage.downloadFailure;
      onProgress?.(1);
      storage.files.set(path, url);
    },

    async remove(path) {
      for (const storedPath of [...storage.files.keys()]) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) storage.files.delete(storedPath);
      }
    },

    getAvailableBytes: async () => storage.availableBytes,

    async share(path) {
      storage.sharedPaths.push(path);
    },
  };
  return storage;
}
