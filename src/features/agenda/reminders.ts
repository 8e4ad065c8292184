import { canScheduleReminder, getReminderTime, hasEventStarted, type AgendaEvent } from '@domain/agenda';
import { t } from 'i18next';
import { createRetryingTask } from '@/services/network/retry';
import type { Session } from '@/services/session';
import type { Collection } from '@/services/store';
import { showToast } from '@/services/toast';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';
import { eventsCollection } from './events';
import { formatTime } from './formatEventTime';

/** Stays on this device. It outlasts its notification, so that a postponed event is announced again. */
interface Reminder {
  /** The event's id. */
  id: string;
  notificationId: string;
  /** The event's `title` and `startsAt` when the notification was last brought up to date. */
  title: string;
  startsAt: number;
}

export const remindersCollection: Collection<Reminder> = { name: 'reminders' };

let lastTask: Promise<unknown> = Promise.resolve();

/** Runs one task at a time, so that an update in progress cannot restore a reminder that was just removed. */
function runExclusively<Result>(runTask: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(runTask, runTask);
  lastTask = result;
  return result;
}

async function scheduleReminder({ services, store }: Session, event: AgendaEvent): Promise<void> {
  const { id, title, startsAt } = event;
  const notificationId = await services.notifier.schedule(new Date(getReminderTime(event)), title, id);
  store.put(remindersCollection, { id, notificationId, title, startsAt });
}

async function cancelReminder({ services, store }: Session, reminder: Reminder): Promise<void> {
  await services.notifier.cancel(reminder.notificationId);
  store.remove(remindersCollection, reminder.id);
}

async function updateReminder(session: Session, reminder: Reminder): Promise<void> {
  const event = session.store.get(eventsCollection, reminder.id);
  if (!event) return cancelReminder(session, reminder);

  const { title, startsAt } = event;
  if (title === reminder.title && startsAt === reminder.startsAt) return;
  if (canScheduleReminder(event, Date.now())) return scheduleReminder(session, event);

  await session.services.notifier.cancel(reminder.notificationId);
  session.store.put(remindersCollection, { ...reminder, title, startsAt });
  if (startsAt !== reminder.startsAt && !hasEventStarted(event, Date.now())) {
    showToast(t('agenda.reminder.movedEarlier', { title, time: formatTime(startsAt) }));
  }
}

export function addReminder(
  session: Session,
  event: AgendaEvent,
): Promise<'scheduled' | 'denied' | 'tooLate'> {
  return runExclusively(async () => {
    if (!canScheduleReminder(event, Date.now())) return 'tooLate';
    if ((await session.services.notifier.registerDevice()) === 'denied') return 'denied';
    // The permission prompt may have stayed open past the reminder's time.
    if (!canScheduleReminder(event, Date.now())) return 'tooLate';
    await scheduleReminder(session, event);
    return 'scheduled';
  });
}

export function removeReminder(session: Session, eventId: string): Promise<void> {
  return runExclusively(async () => {
    const reminder = session.store.get(remindersCollection, eventId);
    if (reminder) await cancelReminder(session, reminder);
  });
}

export function removeAllReminders({ services, store }: Session): Promise<void> {
  return runExclusively(async () => {
    store.list(remindersCollection).forEach(({ id }) => store.remove(remindersCollection, id));
    await services.notifier.cancelAll();
  });
}

/** Keeps each notification in step with its event. */
export function startReminderSync(session: Session): Unsubscribe {
  const task = createRetryingTask(() =>
    runExclusively(async () => {
      for (const reminder of session.store.list(remindersCollection)) await updateReminder(session, reminder);
    }),
  );
  task.request();

  return combineUnsubscribes(
    session.store.subscribe((collectionName) => collectionName === eventsCollection.name && task.request()),
    task.stop,
  );
}
