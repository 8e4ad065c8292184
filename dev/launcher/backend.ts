import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEV_PARAMETERS, DEV_SECRETS } from '../secrets';
import { PROJECT_ID } from '../settings';
import { addShutdownTask, logProgress } from './lifecycle';
import { runSubprocess, startSubprocess, type Subprocess } from './subprocess';

const EMULATORS_READY_LINE = /All emulators ready/;
const FUNCTIONS_LOAD_FAILURE_LINE = /Failed to load function definition/;

const EMULATOR_ENVIRONMENT = {
  // Every concurrent call to a function starts another worker of about 150 MB, which is never stopped.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  // Discovery otherwise listens on a random port from 8000 to 9000, which may be one of ours.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

export interface BackendOptions {
  dataDirectory: string;
  /** Keeps the emulators' data across runs, and reloads the functions and the dev server on a change. */
  isDevelopment: boolean;
  onLine: (source: string, line: string) => void;
}

function formatEnvironmentFile(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

async function prepareFunctions({ isDevelopment, onLine }: BackendOptions): Promise<void> {
  logProgress('Building the functions');
  await writeFile(`functions/.env.${PROJECT_ID}`, formatEnvironmentFile(DEV_PARAMETERS));
  await writeFile('functions/.secret.local', formatEnvironmentFile(DEV_SECRETS));
  const build = { name: 'The functions build', command: 'tsx', args: ['scripts/buildFunctions.ts'] };
  await runSubprocess(build);
  if (isDevelopment) {
    startSubprocess({ ...build, args: [...build.args, '--watch'], onLine: (line) => onLine('build', line) });
  }
}

async function startEmulators({ dataDirectory, isDevelopment, onLine }: BackendOptions): Promise<Subprocess> {
  logProgress('Starting the Auth, Firestore and Functions emulators');
  const exportDirectory = path.join(dataDirectory, 'emulators');
  const persistenceArgs = isDevelopment ? ['--import', exportDirectory, '--export-on-exit'] : [];
  await mkdir(exportDirectory, { recursive: true });
  const emulators = startSubprocess({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: [
      'emulators:start',
      '--project',
      PROJECT_ID,
      '--only',
      'auth,firestore,functions',
      ...persistenceArgs,
    ],
    env: EMULATOR_ENVIRONMENT,
    onLine: (line) => onLine('firebase', line),
  });
  const readyLine = emulators.waitForLine(EMULATORS_READY_LINE);
  // Stopped half-started, the CLI would replace the saved data with an export of only some emulators.
  addShutdownTask(async () => void (await Promise.allSettled([readyLine])));

  const firstLine = await Promise.race([readyLine, emulators.waitForLine(FUNCTIONS_LOAD_FAILURE_LINE)]);
  if (FUNCTIONS_LOAD_FAILURE_LINE.test(firstLine) && !isDevelopment) throw new Error(firstLine);
  await readyLine;
  return emulators;
}

async function startDevServer({ dataDirectory, isDevelopment, onLine }: BackendOptions): Promise<void> {
  logProgress('Starting the dev server');
  const mediaDirectory = path.join(dataDirectory, 'media');
  const watchArgs = isDevelopment ? ['watch', '--clear-screen=false'] : [];
  await mkdir(mediaDirectory, { recursive: true });
  await startSubprocess({
    name: 'The dev server',
    command: 'tsx',
    args: [...watchArgs, 'dev/server/main.ts', mediaDirectory],
    onLine: (line) => onLine('server', line),
  }).waitForLine(/^Listening on/);
}

/** Starts the emulators and the dev server. Returns the emulators' process once both accept requests. */
export async function startBackend(options: BackendOptions): Promise<Subprocess> {
  await prepareFunctions(options);
  const [emulators] = await Promise.all([startEmulators(options), startDevServer(options)]);
  return emulators;
}

export async function seedBackend(): Promise<void> {
  logProgress('Seeding the sample data');
  await runSubprocess({ name: 'The seed', command: 'tsx', args: ['dev/seed/main.ts'] });
}
