import { constants } from 'node:os';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const shutdownTasks: (() => Promise<void>)[] = [];
const startTime = Date.now();
let shutdown: Promise<void> | undefined;

export function logProgress(message: string): void {
  const elapsedSec = Math.round((Date.now() - startTime) / 1000);
  console.log(`[${String(elapsedSec).padStart(3)}s] ${message}`);
}

export function isShuttingDown(): boolean {
  return shutdown !== undefined;
}

export function addShutdownTask(task: () => Promise<void>): void {
  shutdownTasks.push(task);
}

async function runShutdownTasks(): Promise<void> {
  for (let task = shutdownTasks.pop(); task; task = shutdownTasks.pop()) await task();
}

/** Runs the shutdown tasks once, newest first. */
export function shutDown(): Promise<void> {
  return (shutdown ??= runShutdownTasks());
}

function waitForStopSignal(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => {
        if (!isShuttingDown()) logProgress('Stopping');
        resolve(128 + constants.signals[signal]);
      });
    }
  });
}

/** Runs a command until it returns its exit code, throws or is interrupted, then stops all that it started. */
export async function runCommand(execute: () => Promise<number>): Promise<never> {
  // A closed terminal or pipe must not end the launcher before its subprocesses.
  process.stdout.on('error', () => {});
  const exitCode = await Promise.race([waitForStopSignal(), execute()]).catch((error: unknown) => {
    console.error(`\n${error instanceof Error ? error.message : String(error)}`);
    return 1;
  });
  await shutDown();
  process.exit(exitCode);
}
