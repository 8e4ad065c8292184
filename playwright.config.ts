import './dev/emulatorEnvironment';

import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/launcher/findExecutable';
import { getServiceUrl } from './dev/settings';
import { VIEWPORTS } from './test/support/viewports';

// Playwright clears its output directory, so each run gets its own. Workers inherit the variable.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `artifacts/test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  reporter: 'list',
  workers: 2,
  // Cold starts in the Functions emulator take several seconds on a busy machine.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: getServiceUrl('preview'),
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 45_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'benchmark', testDir: 'test/benchmark', workers: 1 },
  ],
});
