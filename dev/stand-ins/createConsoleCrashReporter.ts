import type { CrashReporter } from '@/services/crash-reporter/crashReporter';

export function createConsoleCrashReporter(): CrashReporter {
  return { reportError: (error) => console.error('Crash report:', error) };
}
