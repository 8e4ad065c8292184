import { tz } from '@date-fns/tz';
import type { Workshop, WorkshopDetails } from '@domain/workshops';
import { parseISO } from 'date-fns/parseISO';

export function buildWorkshop(details: WorkshopDetails): Workshop {
  const start = parseISO(`${details.date}T${details.startTime}`, { in: tz(details.timeZone) });
  return { ...details, startsAt: start.getTime() };
}
