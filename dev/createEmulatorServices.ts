import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { DeviceServices } from '@/app/createPhoneServices';
import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import { createFirebaseBackend } from '@/services/backend/createFirebaseBackend';
import type { Services } from '@/services/services';
import { FUNCTIONS_REGION, getServiceUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './settings';
import { createConsoleCrashReporter } from './stand-ins/createConsoleCrashReporter';
import { createDevBilling } from './stand-ins/createDevBilling';
import { createDevMediaStore } from './stand-ins/createDevMediaStore';
import { createLoggingNotifier } from './stand-ins/createLoggingNotifier';

const host = (process.env.EXPO_PUBLIC_DEV_HOST as string | undefined) ?? LOOPBACK_HOST;

/** Connects to the emulators and the dev server that `npm run dev` starts. */
export function createEmulatorServices(
  createAuth: (app: FirebaseApp) => Auth,
): Omit<Services, keyof DeviceServices> {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-api-key' });
  const firebaseAuth = createAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(firebaseAuth, getServiceUrl('auth', host), { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);

  const serverUrl = getServiceUrl('devServer', host);
  const auth = createFirebaseAuthService(firebaseAuth);
  const backend = createFirebaseBackend(firestore, functions);

  return {
    config: {
      websiteUrl: `${serverUrl}/website`,
      streamUrlTemplate: `${serverUrl}/media/members/{playbackId}.mp4`,
      emergencyNumber: '112',
    },
    auth,
    backend,
    billing: createDevBilling({ backend, auth, serverUrl }),
    crashReporter: createConsoleCrashReporter(),
    mediaStore: createDevMediaStore(serverUrl),
    notifier: createLoggingNotifier(),
  };
}
