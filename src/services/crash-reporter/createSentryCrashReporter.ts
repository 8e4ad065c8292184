import * as Sentry from '@sentry/react-native';
import { BackendError } from '../backend/BackendError';
import type { CrashReporter } from './crashReporter';
import { removePersonalData } from './removePersonalData';

export function createSentryCrashReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs and console output, and native crash reports bypass beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });

  return {
    reportError(error) {
      const tags = error instanceof BackendError ? { code: error.code, reason: error.reason } : {};
      Sentry.captureException(error, { tags });
    },
  };
}
