import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { seedBackend, startBackend } from './backend';
import { addShutdownTask, logProgress } from './lifecycle';
import { checkPrerequisites } from './prerequisites';
import { serveStaticPreview } from './preview';

const BACKEND_LOG_PATH = 'artifacts/backend.log';

export interface TestStack {
  /** Removed when the command ends. */
  temporaryDirectory: string;
  backendReady: Promise<void>;
  previewReady: Promise<void>;
}

async function startSeededBackend(dataDirectory: string): Promise<void> {
  await mkdir(path.dirname(BACKEND_LOG_PATH), { recursive: true });
  const log = createWriteStream(BACKEND_LOG_PATH);
  await startBackend({
    dataDirectory,
    isDevelopment: false,
    onLine: (source, line) => log.write(`${source} | ${line}\n`),
  });
  await seedBackend();
  logProgress(`The backend is running and logs to ${BACKEND_LOG_PATH}`);
}

/** Starts a backend with fresh data and a production-mode preview, without waiting for either. */
export async function startTestStack(): Promise<TestStack> {
  await checkPrerequisites({ needsChromium: true });
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'paddlekin-'));
  addShutdownTask(() => rm(temporaryDirectory, { recursive: true, force: true }));

  const backendReady = startSeededBackend(temporaryDirectory);
  const previewReady = serveStaticPreview();
  // A failure is reported where the promise is awaited, and is not an unhandled rejection until then.
  void Promise.allSettled([backendReady, previewReady]);
  return { temporaryDirectory, backendReady, previewReady };
}
