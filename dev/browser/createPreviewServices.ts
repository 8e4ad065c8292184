import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import type { Services } from '@/services/services';
import { showToast } from '@/services/toast';
import { createEmulatorServices } from '../createEmulatorServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfView } from './BrowserPdfView';
import { BrowserPoolMap } from './BrowserPoolMap';
import { createBrowserFileStorage } from './createBrowserFileStorage';
import { createBrowserMediaPicker } from './createBrowserMediaPicker';
import { createBrowserNotifier } from './createBrowserNotifier';
import { mountLoginPicker } from './mountLoginPicker';
import { openBrowserDatabase } from './openBrowserDatabase';

function openSettings(): Promise<void> {
  showToast('On a phone, this opens the app’s settings.');
  return Promise.resolve();
}

export async function createPreviewServices(): Promise<Services> {
  const emulatorServices = createEmulatorServices((app) =>
    initializeAuth(app, { persistence: browserLocalPersistence }),
  );
  mountLoginPicker(emulatorServices.auth);

  return {
    ...emulatorServices,
    database: await openBrowserDatabase(),
    fileStorage: createBrowserFileStorage(),
    mediaPicker: createBrowserMediaPicker(),
    notifier: createBrowserNotifier(),
    openSettings,
    DatePicker: BrowserDatePicker,
    PdfView: BrowserPdfView,
    PoolMap: BrowserPoolMap,
  };
}
