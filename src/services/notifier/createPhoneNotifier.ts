import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { getNotificationId, type Notifier } from './notifier';

const CHANNEL_ID = 'reminders';

export function createPhoneNotifier(): Notifier {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    schedule: (at, title, eventId) =>
      Notifications.scheduleNotificationAsync({
        identifier: getNotificationId(eventId),
        content: { title, body: t('agenda.reminder.notificationBody'), data: { eventId }, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
      }),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async registerDevice() {
      // Android 13 and later show the permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: t('agenda.reminder.channelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    subscribeToTaps(onTap) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const eventId = response?.notification.request.content.data?.eventId;
        if (typeof eventId !== 'string') return;
        // The module keeps the last response, which a later subscription would report again.
        Notifications.clearLastNotificationResponse();
        onTap(eventId);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
