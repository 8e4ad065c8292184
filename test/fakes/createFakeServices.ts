import type { AuthUser } from '@/services/auth/authService';
import type { Services } from '@/services/services';
import { createFakeAuth } from './createFakeAuth';
import { createFakeBackend } from './createFakeBackend';
import { createFakeBilling } from './createFakeBilling';
import { createFakeCrashReporter } from './createFakeCrashReporter';
import { createFakeFileStorage } from './createFakeFileStorage';
import { createFakeMediaPicker } from './createFakeMediaPicker';
import { createFakeMediaStore } from './createFakeMediaStore';
import { createFakeNotifier } from './createFakeNotifier';
import { createMemoryDatabase } from './createMemoryDatabase';
import { FakeDatePicker } from './FakeDatePicker';
import { FakePdfView } from './FakePdfView';
import { FakePoolMap } from './FakePoolMap';
import type { FakeServer } from './FakeServer';

/** The services of one device, connected to `server`. */
export async function createFakeServices(server: FakeServer, user: AuthUser | null) {
  const auth = createFakeAuth(server, user);
  return {
    config: {
      websiteUrl: 'https://www.example.com',
      streamUrlTemplate: 'https://live.example.com/{playbackId}.m3u8',
      emergencyNumber: '112',
    },
    auth,
    backend: createFakeBackend(server, () => auth.getUser()?.id),
    database: await createMemoryDatabase(),
    billing: createFakeBilling(),
    crashReporter: createFakeCrashReporter(),
    fileStorage: createFakeFileStorage(),
    mediaPicker: createFakeMediaPicker(),
    mediaStore: createFakeMediaStore(),
    notifier: createFakeNotifier(),
    openSettings: jest.fn(async () => {}),
    DatePicker: FakeDatePicker,
    PdfView: FakePdfView,
    PoolMap: FakePoolMap,
  } satisfies Services;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
