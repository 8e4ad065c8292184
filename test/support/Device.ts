import { expect, type BrowserContext, type Page, type Route } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { PORTS } from '../../dev/settings';
import type { Account } from './admin';
import { trackFirestoreListeners } from './trackFirestoreListeners';

const LAUNCH_TIMEOUT_MS = 120_000;
const BACKEND_PORTS: number[] = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.devServer];

export type Credentials = Pick<Account, 'email' | 'password'>;

function isBackendUrl(url: URL): boolean {
  return BACKEND_PORTS.includes(Number(url.port));
}

function isAppUrl(url: URL): boolean {
  return Number(url.port) === PORTS.preview;
}

/** One browser context, with the separate storage and network that a phone has. */
export class Device {
  private readonly removeFirestoreListeners: () => Promise<void>;

  constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {
    this.removeFirestoreListeners = trackFirestoreListeners(context);
  }

  /** Starts the app again with its stored data, as after a force-close. Also works offline. */
  async relaunch(): Promise<void> {
    await this.page.goto('about:blank');
    await this.removeFirestoreListeners();
    await this.page.goto('/');
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    const passwordField = this.page.getByLabel('Password', { exact: true });
    await this.page.getByLabel('Email', { exact: true }).fill(email, { timeout: LAUNCH_TIMEOUT_MS });
    await passwordField.fill(password);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(passwordField).toBeHidden();
  }

  async goOffline(): Promise<void> {
    // A phone has the app's code and assets installed, so the test runner serves them in its place.
    await this.context.route(isAppUrl, async (route) => route.fulfill({ response: await route.fetch() }));
    // A fulfilled page has no loopback address, so it needs this permission to reach the emulators later.
    await this.context.grantPermissions(['local-network-access']);
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
  }

  /** Delays every later backend request. */
  async setBackendLatency(latencyMs: number): Promise<void> {
    await this.routeBackend(async (route) => {
      await sleep(latencyMs);
      await route.fallback();
    });
  }

  /** Fails every later backend request while the device reports a connection, as on a captive Wi-Fi. */
  async blockBackend(): Promise<void> {
    await this.routeBackend((route) => route.abort('connectionrefused'));
  }

  /** Undoes `setBackendLatency` and `blockBackend`. */
  async restoreBackend(): Promise<void> {
    await this.context.unroute(isBackendUrl);
  }

  async close(): Promise<void> {
    if (this.page.isClosed()) return;
    await this.context.unrouteAll({ behavior: 'ignoreErrors' });
    await this.context.close();
    await this.removeFirestoreListeners();
  }

  private async routeBackend(handleRoute: (route: Route) => Promise<void>): Promise<void> {
    await this.restoreBackend();
    await this.context.route(isBackendUrl, handleRoute);
  }
}
