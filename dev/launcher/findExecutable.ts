import { existsSync } from 'node:fs';
import path from 'node:path';

// Expo's declarations type every variable as `any`.
const environment: Record<string, string | undefined> = process.env;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findExecutable(name: string): string | undefined {
  const directories = (environment.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}

export function findChromium(): string | undefined {
  return environment.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findExecutable).find(Boolean);
}
