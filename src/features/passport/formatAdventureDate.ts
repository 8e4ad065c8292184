import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

export function formatAdventureDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'd MMM yyyy');
}
