import { tz } from '@date-fns/tz';
import type { Workshop, WorkshopDetails } from '@domain/workshops';
import { parseISO } from 'date-fns/parseISO';

/** Adds the instant that the local date and start time denote. */
export function resolveWorkshop(details: WorkshopDetails): Workshop {
  const start = parseISO(`${details.date}T${details.startTime}`, { in: tz(details.timeZone) });
  return { ...details, startsAt: start.getTime() };
}
