import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import { Linking } from 'react-native';
import { openPhoneDatabase } from '@/services/database/openPhoneDatabase';
import { PhoneDatePicker } from '@/services/date-picker/PhoneDatePicker';
import { createPhoneFileStorage } from '@/services/file-storage/createPhoneFileStorage';
import { createPhoneMediaPicker } from '@/services/media-picker/createPhoneMediaPicker';
import { PhonePdfView } from '@/services/pdf-view/PhonePdfView';
import { PhonePoolMap } from '@/services/pool-map/PhonePoolMap';
import type { Services } from '@/services/services';

/** The services that depend on the device, as opposed to a server. */
export type DeviceServices = Pick<
  Services,
  'database' | 'fileStorage' | 'mediaPicker' | 'openSettings' | 'DatePicker' | 'PdfView' | 'PoolMap'
>;

export function initializePersistentAuth(app: FirebaseApp): Auth {
  return initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
}

export async function createPhoneServices(): Promise<DeviceServices> {
  return {
    database: await openPhoneDatabase(),
    fileStorage: createPhoneFileStorage(),
    mediaPicker: createPhoneMediaPicker(),
    openSettings: () => Linking.openSettings(),
    DatePicker: PhoneDatePicker,
    PdfView: PhonePdfView,
    PoolMap: PhonePoolMap,
  };
}
