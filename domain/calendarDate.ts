import { formatISO } from 'date-fns/formatISO';

/** Returns the local calendar date as `YYYY-MM-DD`, the form in which documents store dates. */
export function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
