import type { AgendaEvent } from '@domain/agenda';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

export function formatTime(time: number): string {
  return format(time, 'HH:mm');
}

export function formatDay(time: number | Date): string {
  return format(time, 'EEEE d MMMM');
}

export function formatDayAndTime(time: number): string {
  return format(time, "EEEE d MMMM 'at' HH:mm");
}

export function formatShortDay(time: number): string {
  return format(time, 'd MMM');
}

export function isSingleDayEvent({ startsAt, endsAt }: AgendaEvent): boolean {
  // An event that ends at midnight does not reach into the next day.
  return isSameDay(startsAt, endsAt - 1);
}

/** Returns the times of an event within one day, and the dates of a longer one. */
export function formatEventSpan(event: AgendaEvent): string {
  const { startsAt, endsAt } = event;
  return isSingleDayEvent(event)
    ? `${formatTime(startsAt)}–${formatTime(endsAt)}`
    : `${formatShortDay(startsAt)} – ${formatShortDay(endsAt)}`;
}
