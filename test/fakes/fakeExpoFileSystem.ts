// expo-file-system on Node's file system and fetch. Where the platforms differ, it takes the stricter behaviour.
import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

type PathPart = string | { uri: string };

interface TransferOptions<Progress> {
  httpMethod?: string;
  headers?: Record<string, string>;
  idempotent?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

function joinUri(...parts: PathPart[]): string {
  const [baseUri, ...segments] = parts.map((part) => (typeof part === 'string' ? part : part.uri));
  return pathToFileURL(path.join(fileURLToPath(baseUri), ...segments)).href;
}

export class Directory {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinUri(...parts);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (!fs.existsSync(fileURLToPath(this.uri)))
      fs.mkdirSync(fileURLToPath(this.uri), { recursive: intermediates });
    else if (!idempotent) throw new Error(`${this.uri} already exists`);
  }

  delete(): void {
    if (!Paths.info(this.uri).isDirectory) throw new Error(`${this.uri} is not a directory`);
    fs.rmSync(fileURLToPath(this.uri), { recursive: true });
  }
}

export class File {
  uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinUri(...parts);
  }

  /** Streams into `destination`, so a failure leaves a partial file, as on Android. */
  static async downloadFileAsync(
    url: string,
    destination: File,
    { idempotent, signal, onProgress }: TransferOptions<{ bytesWritten: number; totalBytes: number }> = {},
  ): Promise<File> {
    if (destination.exists && !idempotent) throw new Error('DestinationAlreadyExists');
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`UnableToDownload: status ${response.status}`);

    const totalBytes = Number(response.headers.get('content-length') ?? -1);
    fs.writeFileSync(fileURLToPath(destination.uri), '');
    for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
      fs.appendFileSync(fileURLToPath(destination.uri), chunk);
      onProgress?.({ bytesWritten: destination.size, totalBytes });
    }
    return destination;
  }

  get exists(): boolean {
    return fs.statSync(fileURLToPath(this.uri), { throwIfNoEntry: false })?.isFile() ?? false;
  }

  get size(): number {
    return this.exists ? fs.statSync(fileURLToPath(this.uri)).size : 0;
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri, '..');
  }

  delete(): void {
    fs.unlinkSync(fileURLToPath(this.uri));
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    if (destination.exists && !overwrite) throw new Error('DestinationAlreadyExists');
    await fs.promises.rename(fileURLToPath(this.uri), fileURLToPath(destination.uri));
    this.uri = destination.uri;
  }

  /** Resolves on any response, including an error status. */
  async upload(
    url: string,
    {
      httpMethod = 'POST',
      headers,
      signal,
      onProgress,
    }: TransferOptions<{ bytesSent: number; totalBytes: number }>,
  ): Promise<{ status: number; body: string }> {
    const body = fs.readFileSync(fileURLToPath(this.uri));
    const response = await fetch(url, { method: httpMethod, headers, signal, body });
    onProgress?.({ bytesSent: body.length, totalBytes: body.length });
    return { status: response.status, body: await response.text() };
  }
}

/** Tests point `document` and `cache` at their own directories. */
export const Paths = {
  document: new Directory('file:///nonexistent/document'),
  cache: new Directory('file:///nonexistent/cache'),
  availableDiskSpace: 10_000_000_000,
  join: joinUri,
  basename: path.posix.basename,
  info(uri: string) {
    const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  },
};
