import type { Notifier } from '@/services/notifier/notifier';
import { createLoggingNotifier } from '../stand-ins/createLoggingNotifier';

/** Logs each call. Denies permission while `notificationPermission` in localStorage is `denied`. */
export function createBrowserNotifier(): Notifier {
  const notifier = createLoggingNotifier();

  return {
    ...notifier,
    registerDevice: async () =>
      localStorage.getItem('notificationPermission') === 'denied' ? 'denied' : notifier.registerDevice(),
  };
}
