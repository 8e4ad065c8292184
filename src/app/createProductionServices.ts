import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import { createFirebaseBackend } from '@/services/backend/createFirebaseBackend';
import { createWebsiteBilling } from '@/services/billing/createWebsiteBilling';
import { readSettings } from '@/services/config/readSettings';
import { createSentryCrashReporter } from '@/services/crash-reporter/createSentryCrashReporter';
import { createSignedMediaStore } from '@/services/media-store/createSignedMediaStore';
import { createPhoneNotifier } from '@/services/notifier/createPhoneNotifier';
import type { Services } from '@/services/services';
import { createPhoneServices, initializePersistentAuth } from './createPhoneServices';

export async function createProductionServices(): Promise<Services> {
  const settings = readSettings();
  const crashReporter = createSentryCrashReporter(settings.EXPO_PUBLIC_SENTRY_DSN);
  const app = initializeApp({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const auth = createFirebaseAuthService(initializePersistentAuth(app));
  const backend = createFirebaseBackend(
    getFirestore(app),
    getFunctions(app, settings.EXPO_PUBLIC_FUNCTIONS_REGION),
  );
  const config = {
    websiteUrl: settings.EXPO_PUBLIC_WEBSITE_URL,
    streamUrlTemplate: settings.EXPO_PUBLIC_STREAM_URL_TEMPLATE,
    emergencyNumber: settings.EXPO_PUBLIC_EMERGENCY_NUMBER,
  };

  return {
    ...(await createPhoneServices()),
    config,
    auth,
    backend,
    crashReporter,
    billing: createWebsiteBilling({ backend, auth, config }),
    mediaStore: createSignedMediaStore(backend),
    notifier: createPhoneNotifier(),
  };
}
