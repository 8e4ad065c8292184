import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/app/App';
import type { RouteName, RouteParams } from '@/features/routes';
import { navigationRef } from '@/navigation/StackNavigator';
import type { Session } from '@/services/session';
import { createSession } from '@/services/session/createSession';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeServer } from '../fakes/FakeServer';
import { buildProfile, createFamilyServer, USER_ID, type FamilyOptions } from './builders';

export interface RenderAppOptions extends FamilyOptions {
  /** Replaces the server that the other options would build. */
  server?: FakeServer;
  isSignedIn?: boolean;
  /** Runs before the first render, to fill the server or the device, or to replace a service. */
  prepare?: (app: TestApp) => void | Promise<void>;
}

export interface TestApp {
  server: FakeServer;
  services: FakeServices;
  /** Reads and writes the same database as the app, but its writes do not refresh a rendered screen. */
  session: Session;
  navigate: <Name extends RouteName>(name: Name, params?: RouteParams[Name]) => Promise<void>;
  getRouteName: () => string | undefined;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Closes the app and opens it again with the same database and files. */
  relaunch: () => Promise<void>;
}

/** Renders the whole app on fakes, and resolves once a navigator is on screen. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestApp> {
  const { server = createFamilyServer(options), isSignedIn = true, prepare } = options;
  const services = await createFakeServices(server, isSignedIn ? buildProfile(options.profile) : null);

  async function launchApp(): Promise<void> {
    render(<App services={services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  const app: TestApp = {
    server,
    services,
    session: createSession(services, USER_ID),
    navigate: (name, params) => act(async () => navigationRef.navigate(...([name, params] as never))),
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    setOnline: (isOnline) =>
      act(async () => {
        services.backend.setReachable(isOnline);
        onlineManager.setOnline(isOnline);
      }),
    async relaunch() {
      screen.unmount();
      await launchApp();
    },
  };
  await prepare?.(app);
  await launchApp();
  return app;
}
