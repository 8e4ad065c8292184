import { getNotificationId, type Notifier } from '@/services/notifier/notifier';

function logCall(description: string): Promise<void> {
  console.info(`[notifier] ${description}`);
  return Promise.resolve();
}

/** Logs each call and shows no notification. */
export function createLoggingNotifier(): Notifier {
  return {
    async schedule(at, title, eventId) {
      const id = getNotificationId(eventId);
      await logCall(`schedule ${id} at ${at.toISOString()}: ${title}`);
      return id;
    },
    cancel: (id) => logCall(`cancel ${id}`),
    cancelAll: () => logCall('cancelAll'),
    registerDevice: () => logCall('registerDevice').then(() => 'granted'),
    subscribeToTaps: () => () => {},
  };
}
