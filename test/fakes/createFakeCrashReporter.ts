import type { CrashReporter } from '@/services/crash-reporter/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  return { reportedErrors, reportError: (error) => void reportedErrors.push(error) };
}
