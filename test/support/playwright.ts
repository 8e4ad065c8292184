import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { Device, type Credentials } from './Device';

export * from './admin';
export { VIEWPORTS } from './viewports';
export { expect, type Device };

const METRO_SOCKET_URL = /\/(hot|message)(\?|$)/;

/** Opens the app in a new browser context and signs in, or stays signed out when `account` is null. */
export type OpenDevice = (account: Credentials | null, options?: BrowserContextOptions) => Promise<Device>;

export const test = base.extend<{ openDevice: OpenDevice }>({
  openDevice: async ({ browser }, use) => {
    const devices: Device[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (account, options) => {
      const context = await browser.newContext(options);
      context.on('weberror', (event) => uncaughtErrors.push(event.error().stack ?? event.error().message));
      // Against `npm run dev`, a saved file would otherwise reload the app in the middle of a test.
      await context.routeWebSocket(METRO_SOCKET_URL, () => {});
      const device = new Device(context, await context.newPage());
      devices.push(device);
      await device.relaunch();
      if (account) await device.signIn(account);
      return device;
    });

    await Promise.all(devices.map((device) => device.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
