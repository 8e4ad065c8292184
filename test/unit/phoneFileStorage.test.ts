import { createPhoneFileStorage } from '@/services/file-storage/createPhoneFileStorage';
import { shareAsync } from 'expo-sharing';
import { readdirSync, readFileSync, renameSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Directory, Paths } from '../fakes/fakeExpoFileSystem';
import { createTemporaryDirectory, createTemporaryFile, startHttpServer } from '../support/localResources';

jest.mock('expo-file-system', () => require('../fakes/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const PATH = 'u1/children/c1/file.pdf';
const storage = createPhoneFileStorage();

function createDirectory(): Directory {
  return new Directory(pathToFileURL(createTemporaryDirectory()).href);
}

async function readStoredFile(path: string): Promise<string | null> {
  const uri = await storage.getUri(path);
  return uri && readFileSync(fileURLToPath(uri), 'utf8');
}

function serveContent(content: string): Promise<string> {
  return startHttpServer((_request, response) => response.end(content));
}

/** Announces 4 bytes and drops the connection after the first. */
function serveTruncatedContent(): Promise<string> {
  return startHttpServer((_request, response) => {
    response.writeHead(200, { 'content-length': 4 }).write('a', () => response.socket?.end());
  });
}

beforeEach(() => {
  Paths.document = createDirectory();
  Paths.cache = createDirectory();
});

test('imports a file into directories that do not exist yet', async () => {
  await storage.importFile(createTemporaryFile('abcd'), PATH);

  expect(await readStoredFile(PATH)).toBe('abcd');
});

test('finds a file after the document directory has moved', async () => {
  await storage.importFile(createTemporaryFile('abcd'), PATH);
  const newDirectory = new Directory(createDirectory(), 'moved');

  renameSync(fileURLToPath(Paths.document.uri), fileURLToPath(newDirectory.uri));
  Paths.document = newDirectory;

  expect(await readStoredFile(PATH)).toBe('abcd');
});

test('shares a file by its absolute URI', async () => {
  await storage.share(PATH, 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}/${PATH}`, { mimeType: 'application/pdf' });
});

describe('download', () => {
  test('replaces an existing file', async () => {
    await storage.importFile(createTemporaryFile('old'), PATH);

    await storage.download(await serveContent('abcd'), PATH, { expectedSizeBytes: 4 });

    expect(await readStoredFile(PATH)).toBe('abcd');
  });

  test('stores nothing when the connection drops', async () => {
    await expect(storage.download(await serveTruncatedContent(), PATH)).rejects.toThrow();

    expect(await storage.getUri(PATH)).toBeNull();
  });

  test('removes the partial file of a failed download', async () => {
    await expect(storage.download(await serveTruncatedContent(), PATH)).rejects.toThrow();

    expect(readdirSync(fileURLToPath(Paths.cache.uri))).toEqual([]);
  });

  test('stores nothing when the size differs from expectedSizeBytes', async () => {
    const download = storage.download(await serveContent('a'), PATH, { expectedSizeBytes: 4 });

    await expect(download).rejects.toThrow('must have 4 bytes, received 1');
    expect(await storage.getUri(PATH)).toBeNull();
  });

  test('rejects with an AbortError when it is cancelled', async () => {
    const controller = new AbortController();
    const url = await startHttpServer((_request, response) => response.write('a'));

    const download = storage.download(url, PATH, {
      expectedSizeBytes: 4,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('reports progress from expectedSizeBytes when the response has no Content-Length', async () => {
    const onProgress = jest.fn();
    const url = await startHttpServer((_request, response) => response.write('abcd', () => response.end()));

    await storage.download(url, PATH, { expectedSizeBytes: 4, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe('remove', () => {
  test.each([PATH, 'u1/children/c1', 'u1'])('of %s removes the file', async (path) => {
    await storage.importFile(createTemporaryFile('abcd'), PATH);

    await storage.remove(path);

    expect(await storage.getUri(PATH)).toBeNull();
  });

  test('accepts a path that does not exist', async () => {
    await expect(storage.remove(PATH)).resolves.toBeUndefined();
  });
});
