import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createId } from '../ids';
import { assertDownloadSize } from './assertDownloadSize';
import type { DownloadOptions, FileStorage } from './fileStorage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveToPath(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

async function downloadFile(url: string, path: string, options: DownloadOptions = {}): Promise<void> {
  const { expectedSizeBytes, onProgress, signal } = options;
  // Android streams into the destination. In the cache, the system also removes what a crash leaves behind.
  const partialFile = new File(Paths.cache, `${createId()}.partial`);
  try {
    await File.downloadFileAsync(url, partialFile, {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        // totalBytes is -1 when the response has no Content-Length.
        const sizeBytes = expectedSizeBytes ?? totalBytes;
        if (sizeBytes > 0) onProgress?.(Math.min(1, bytesWritten / sizeBytes));
      },
    });
    assertDownloadSize(partialFile.size, expectedSizeBytes);
    await moveToPath(partialFile, path);
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

function removePath(path: string): void {
  const uri = Paths.join(Paths.document, path);
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

export function createPhoneFileStorage(): FileStorage {
  return {
    getUri(path) {
      const file = getFile(path);
      return Promise.resolve(file.exists ? file.uri : null);
    },
    importFile: (sourceUri, path) => moveToPath(new File(sourceUri), path),
    download: downloadFile,
    // The removal is synchronous; the executor turns its exception into a rejection.
    remove: (path) => new Promise((resolve) => resolve(removePath(path))),
    getAvailableBytes: () => Promise.resolve(Paths.availableDiskSpace),
    share: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
  };
}
