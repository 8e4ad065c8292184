import '@/app/i18n';

import * as Notifications from 'expo-notifications';
import { createPhoneNotifier } from '@/services/notifier/createPhoneNotifier';

type Request = Notifications.NotificationRequestInput;

/** The documented behaviour of expo-notifications on Android 13. */
const mockDevice = {
  pendingRequests: new Map<string, Request>(),
  channelIds: new Set<string>(),
  userGrantsPermission: true,
  lastResponse: null as object | null,
  responseListeners: new Set<(response: object) => void>(),
};

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  async scheduleNotificationAsync(request: Request) {
    const identifier = request.identifier ?? `generated-${mockDevice.pendingRequests.size}`;
    mockDevice.pendingRequests.set(identifier, request);
    return identifier;
  },
  cancelScheduledNotificationAsync: async (identifier: string) =>
    mockDevice.pendingRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockDevice.pendingRequests.clear(),
  setNotificationChannelAsync: async (channelId: string) => mockDevice.channelIds.add(channelId),
  requestPermissionsAsync: async () => ({
    granted: mockDevice.channelIds.size > 0 && mockDevice.userGrantsPermission,
  }),
  getLastNotificationResponse: () => mockDevice.lastResponse,
  clearLastNotificationResponse: () => (mockDevice.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    mockDevice.responseListeners.add(listener);
    return { remove: () => mockDevice.responseListeners.delete(listener) };
  },
}));

const REMINDER_TIME = new Date('2030-03-01T19:30Z');
const notifier = createPhoneNotifier();

async function tapNotification(eventId: string): Promise<void> {
  const identifier = await notifier.schedule(REMINDER_TIME, 'Bubble week', eventId);
  const response = { notification: { request: mockDevice.pendingRequests.get(identifier) } };
  mockDevice.lastResponse = response;
  mockDevice.responseListeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  mockDevice.pendingRequests.clear();
  mockDevice.channelIds.clear();
  mockDevice.responseListeners.clear();
  mockDevice.userGrantsPermission = true;
  mockDevice.lastResponse = null;
});

test('creates the channel before it asks for permission', async () => {
  expect(await notifier.registerDevice()).toBe('granted');
});

test('reports a denied permission', async () => {
  mockDevice.userGrantsPermission = false;

  expect(await notifier.registerDevice()).toBe('denied');
});

test('schedules a date trigger on the registered channel', async () => {
  await notifier.registerDevice();

  const id = await notifier.schedule(REMINDER_TIME, 'Bubble week', 'bubbles');

  const [channelId] = mockDevice.channelIds;
  expect(mockDevice.pendingRequests.get(id)?.trigger).toEqual({
    type: 'date',
    date: REMINDER_TIME,
    channelId,
  });
});

test('replaces the notification of the same event', async () => {
  await notifier.schedule(REMINDER_TIME, 'Bubble week', 'bubbles');
  await notifier.schedule(REMINDER_TIME, 'Bubble week', 'bubbles');

  expect(mockDevice.pendingRequests.size).toBe(1);
});

test('cancels by the returned id', async () => {
  await notifier.cancel(await notifier.schedule(REMINDER_TIME, 'Bubble week', 'bubbles'));

  expect(mockDevice.pendingRequests.size).toBe(0);
});

test('cancels every notification', async () => {
  await notifier.schedule(REMINDER_TIME, 'Bubble week', 'bubbles');

  await notifier.cancelAll();

  expect(mockDevice.pendingRequests.size).toBe(0);
});

test('shows a notification that arrives in the foreground', async () => {
  const [[handler]] = jest.mocked(Notifications.setNotificationHandler).mock.calls;

  expect(await handler?.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
});

test('reports a tap', async () => {
  const onTap = jest.fn();
  notifier.subscribeToTaps(onTap);

  await tapNotification('bubbles');

  expect(onTap.mock.calls).toEqual([['bubbles']]);
});

test('reports the tap that launched the app to the first subscriber only', async () => {
  const onTap = jest.fn();
  await tapNotification('bubbles');

  notifier.subscribeToTaps(onTap)();
  notifier.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([['bubbles']]);
});
