import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { addShutdownTask, isShuttingDown } from './lifecycle';

const STOP_TIMEOUT_MS = 60_000;
const RETAINED_LINE_COUNT = 40;

/** Keeps the tools from contacting their vendors or opening windows. */
const OFFLINE_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export interface SubprocessOptions {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  onLine?: (line: string) => void;
}

export interface Subprocess {
  exitCode: Promise<number>;
  /** Rejects if the process exits before it prints a line that matches `pattern`. */
  waitForLine(pattern: RegExp): Promise<string>;
  /** Rejects when the process exits, with its last output. */
  rejectOnExit(): Promise<never>;
}

function signalProcessGroup({ pid }: ChildProcess, signal: NodeJS.Signals): void {
  try {
    if (pid !== undefined) process.kill(-pid, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

async function stopProcessGroup(child: ChildProcess, exitCode: Promise<number>): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  signalProcessGroup(child, 'SIGINT');
  const killTimer = setTimeout(() => signalProcessGroup(child, 'SIGKILL'), STOP_TIMEOUT_MS);
  await exitCode;
  clearTimeout(killTimer);
}

export function startSubprocess({ name, command, args, cwd, env, onLine }: SubprocessOptions): Subprocess {
  if (isShuttingDown()) throw new Error(`${name} was not started: the launcher is shutting down`);
  // In its own process group the child gets Ctrl-C only from the launcher. A second signal would make the
  // Firebase CLI exit without saving its data.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    detached: true,
    stdio: ['pipe', 'pipe', 'pipe'],
  });
  const lineListeners = new Set(onLine ? [onLine] : []);
  let recentLines: string[] = [];

  function handleLine(rawLine: string): void {
    const line = stripVTControlCharacters(rawLine);
    recentLines = [...recentLines, line].slice(-RETAINED_LINE_COUNT);
    lineListeners.forEach((listener) => listener(line));
  }
  createInterface(child.stdout).on('line', handleLine);
  createInterface(child.stderr).on('line', handleLine);
  child.on('error', (error) => handleLine(error.message));
  // Descendants that outlive the child would hold its ports and its output pipes open.
  child.on('exit', () => signalProcessGroup(child, 'SIGKILL'));

  const exitCode = new Promise<number>((resolve) => child.on('close', (code) => resolve(code ?? 1)));
  addShutdownTask(() => stopProcessGroup(child, exitCode));

  async function rejectOnExit(): Promise<never> {
    throw new Error(`${name} exited with code ${await exitCode}:\n${recentLines.join('\n')}`);
  }

  function waitForLine(pattern: RegExp): Promise<string> {
    const matchingLine = new Promise<string>((resolve) => {
      lineListeners.add((line) => pattern.test(line) && resolve(line));
    });
    return Promise.race([matchingLine, rejectOnExit()]);
  }

  return { exitCode, waitForLine, rejectOnExit };
}

/** Runs a process to its end, and rejects with its last output if it fails. */
export async function runSubprocess(options: SubprocessOptions): Promise<void> {
  const subprocess = startSubprocess(options);
  if ((await subprocess.exitCode) !== 0) await subprocess.rejectOnExit();
}
