import type { Unsubscribe } from '../unsubscribe';

export interface Notifier {
  /**
   * Returns the notification's id. `at` must be in the future.
   * Scheduling the same `eventId` again replaces its notification.
   */
  schedule: (at: Date, title: string, eventId: string) => Promise<string>;
  cancel: (id: string) => Promise<void>;
  /** Cancels every pending notification and removes the delivered ones. */
  cancelAll: () => Promise<void>;
  /** Creates the Android channel and asks for permission. */
  registerDevice: () => Promise<'granted' | 'denied'>;
  /** Also reports, once, a tap that came before the subscription, such as the one that launched the app. */
  subscribeToTaps: (onTap: (eventId: string) => void) => Unsubscribe;
}

export function getNotificationId(eventId: string): string {
  return `event-${eventId}`;
}
