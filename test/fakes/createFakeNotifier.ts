import { getNotificationId, type Notifier } from '@/services/notifier/notifier';

interface PendingNotification {
  at: Date;
  title: string;
  eventId: string;
}

export interface FakeNotifier extends Notifier {
  permission: 'granted' | 'denied';
  listPending: () => PendingNotification[];
  /** A tap without a subscriber is kept for the next one, like the tap that launches the app. */
  tap: (eventId: string) => void;
}

export function createFakeNotifier(): FakeNotifier {
  const pendingById = new Map<string, PendingNotification>();
  const subscribers = new Set<(eventId: string) => void>();
  const unreportedTaps: string[] = [];

  const notifier: FakeNotifier = {
    permission: 'granted',
    listPending: () => [...pendingById.values()],
    tap(eventId) {
      if (subscribers.size === 0) unreportedTaps.push(eventId);
      subscribers.forEach((onTap) => onTap(eventId));
    },
    async schedule(at, title, eventId) {
      if (at.getTime() <= Date.now())
        throw new Error(`at must be in the future, received ${at.toISOString()}`);
      const id = getNotificationId(eventId);
      pendingById.set(id, { at, title, eventId });
      return id;
    },
    cancel: async (id) => void pendingById.delete(id),
    cancelAll: async () => pendingById.clear(),
    registerDevice: async () => notifier.permission,
    subscribeToTaps(onTap) {
      subscribers.add(onTap);
      unreportedTaps.splice(0).forEach((eventId) => onTap(eventId));
      return () => subscribers.delete(onTap);
    },
  };
  return notifier;
}
