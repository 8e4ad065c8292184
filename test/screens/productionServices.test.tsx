import { render, screen } from '@testing-library/react-native';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createProductionServices } from '@/app/createProductionServices';
import { createRootComponent } from '@/app/createRootComponent';
import { createMemoryDatabase } from '../fakes/createMemoryDatabase';

jest.mock('firebase/app', () => ({
  initializeApp: (options: object) => ({ options }),
  FirebaseError: Error,
}));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(() => ({ currentUser: null })),
  getReactNativePersistence: (storage: object) => ({ storage }),
  onAuthStateChanged: (_auth: object, onUser: (user: null) => void) => {
    onUser(null);
    return () => {};
  },
}));
jest.mock('firebase/firestore', () => ({ getFirestore: jest.fn() }));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({ name: 'AsyncStorage' }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf', () => () => null);
jest.mock('expo-sqlite', () => ({ openDatabaseSync: () => mockSqliteClient }));

let mockSqliteClient: object;

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'paddlekin',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west1',
  EXPO_PUBLIC_WEBSITE_URL: 'https://www.example.com/',
  EXPO_PUBLIC_STREAM_URL_TEMPLATE: 'https://live.example.com/{playbackId}.m3u8',
  EXPO_PUBLIC_EMERGENCY_NUMBER: '999',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1',
};

beforeEach(async () => {
  Object.assign(process.env, SETTINGS);
  const { $client } = (await createMemoryDatabase()) as unknown as { $client: object };
  mockSqliteClient = { ...$client, execSync: () => {} };
});

test('the production services render the sign-in screen', async () => {
  const Root = createRootComponent(createProductionServices());

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the sign-in is persisted in AsyncStorage', async () => {
  await createProductionServices();

  expect(initializeAuth).toHaveBeenLastCalledWith(expect.anything(), {
    persistence: { storage: { name: 'AsyncStorage' } },
  });
});

test('functions are called in the configured region', async () => {
  await createProductionServices();

  expect(getFunctions).toHaveBeenLastCalledWith(expect.anything(), 'europe-west1');
});

test('a missing setting is named', async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;

  await expect(createProductionServices()).rejects.toThrow('EXPO_PUBLIC_SENTRY_DSN');
});
