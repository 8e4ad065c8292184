import { createContext, useContext, type ComponentType } from 'react';
import type { AuthService } from './auth/authService';
import type { Backend } from './backend/backend';
import type { Billing } from './billing/billing';
import type { AppConfig } from './config/config';
import type { CrashReporter } from './crash-reporter/crashReporter';
import type { Database } from './database/createDatabase';
import type { DatePickerProps } from './date-picker/datePicker';
import type { FileStorage } from './file-storage/fileStorage';
import type { MediaPicker } from './media-picker/mediaPicker';
import type { MediaStore } from './media-store/mediaStore';
import type { Notifier } from './notifier/notifier';
import type { PdfViewProps } from './pdf-view/pdfView';
import type { PoolMapProps } from './pool-map/poolMap';

/** Everything that the entry point hands to the app. */
export interface Services {
  config: AppConfig;
  auth: AuthService;
  backend: Backend;
  database: Database;
  billing: Billing;
  crashReporter: CrashReporter;
  fileStorage: FileStorage;
  mediaPicker: MediaPicker;
  mediaStore: MediaStore;
  notifier: Notifier;
  /** Opens this app's page in the device settings. */
  openSettings: () => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  PoolMap: ComponentType<PoolMapProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
