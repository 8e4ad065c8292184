import type { AgendaEvent } from '@domain/agenda';
import { differenceInDays } from 'date-fns/differenceInDays';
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

/** `endsAt` is exclusive: an event that ends at midnight does not reach into the next day. */
function getLastInstant({ endsAt }: AgendaEvent): number {
  return endsAt - 1;
}

export function isSingleDayEvent(event: AgendaEvent): boolean {
  return isSameDay(event.startsAt, getLastInstant(event));
}

/** Returns the times of an event that lasts less than a day, even across midnight, and the dates of a longer one. */
export function formatEventSpan(event: AgendaEvent): string {
  const { startsAt, endsAt } = event;
  return isSingleDayEvent(event) || differenceInDays(endsAt, startsAt) === 0
    ? `${formatTime(startsAt)}–${formatTime(endsAt)}`
    : `${formatShortDay(startsAt)} – ${formatShortDay(getLastInstant(event))}`;
}
