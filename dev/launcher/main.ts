// Usage: npm run dev [-- --reset] [-- --phone]
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEV_PASSWORD, LOGINS } from '../logins';
import { getServiceUrl, LOOPBACK_HOST } from '../settings';
import { seedBackend, startBackend } from './backend';
import { logProgress, runCommand } from './lifecycle';
import { exposeBackend, findLocalNetworkAddress } from './localNetwork';
import { checkPrerequisites } from './prerequisites';
import { startMetro } from './preview';
import type { Subprocess } from './subprocess';

const DATA_DIRECTORY = path.resolve('dev/.data');

/** Routine output that would bury errors, mail and the functions' own logs. */
const ROUTINE_LINES = [
  /^\s*$/,
  /^(i|✔) /,
  /^[│┌├└]/,
  /Callable request verification passed/,
  /Emulator UI is not starting|Emulator Hub host|Other reserved ports|Issues\? Report them/,
  /Could not find import\/export metadata|Your requested "node" version|Skipping web setup/,
];

function printLine(source: string, line: string): void {
  if (ROUTINE_LINES.some((pattern) => pattern.test(line))) return;
  console.log(`${source.padStart(8)} | ${line}`);
}

function printReadyMessage(host: string): void {
  const lines = [`Paddlekin is ready: ${getServiceUrl('preview')}`];
  if (host !== LOOPBACK_HOST) {
    lines.push(`In the development build on your phone, enter ${getServiceUrl('preview', host)}`);
  }
  lines.push('', `Logins (password ${DEV_PASSWORD}):`);
  lines.push(...LOGINS.map(({ email, description }) => `  ${email.padEnd(20)}${description}`));
  console.log(`\n${lines.join('\n')}\n\nPress Ctrl-C to stop. Data is kept in dev/.data.\n`);
}

async function startSeededBackend(): Promise<Subprocess> {
  const emulators = await startBackend({
    dataDirectory: DATA_DIRECTORY,
    isDevelopment: true,
    onLine: printLine,
  });
  await seedBackend().catch((error: Error) => {
    console.error(`${error.message}\nRetry the failed steps with: npx tsx dev/seed/main.ts`);
  });
  logProgress('The backend is running');
  return emulators;
}

void runCommand(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' }, phone: { type: 'boolean' } } });
  const host = values.phone ? findLocalNetworkAddress() : LOOPBACK_HOST;
  await checkPrerequisites({ needsChromium: false });
  if (values.reset) await rm(DATA_DIRECTORY, { recursive: true, force: true });

  const subprocesses = await Promise.all([
    startSeededBackend(),
    startMetro(host, (line) => printLine('expo', line)),
  ]);
  if (host !== LOOPBACK_HOST) await exposeBackend(host);
  printReadyMessage(host);
  return Promise.race(subprocesses.map((subprocess) => subprocess.rejectOnExit()));
});
