import { getDeviceTimeZone, getTimeZoneCity } from '@domain/timeZones';
import type { Slot, TicketChild, Workshop } from '@domain/workshops';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { formatAge } from '@/features/children';
import { workshopsTranslations } from './translations';

export function formatWorkshopStart({ date, startTime }: Workshop): string {
  return t('workshops.start', { date: format(parseISO(date), 'EEE d MMM yyyy'), time: startTime });
}

/** Returns null when the device is in the workshop's time zone. */
export function formatTimeZoneNote({ timeZone }: Workshop): string | null {
  return timeZone === getDeviceTimeZone()
    ? null
    : t('workshops.timeZoneNote', { city: getTimeZoneCity(timeZone) });
}

export function formatAgeAndLevel({ ageMonths, swimLevel }: TicketChild): string {
  return `${formatAge(ageMonths)} · ${t(`workshops.levels.${swimLevel}.title`)}`;
}

export function formatSlot({ startTime, groupName }: Slot): string {
  return `${startTime} · ${groupName}`;
}

function isFieldErrorKey(key: string): key is keyof typeof workshopsTranslations.fieldErrors {
  return key in workshopsTranslations.fieldErrors;
}

/** Translates a message of the schemas in domain/workshops. */
export function formatFieldError(schemaMessage = ''): string {
  return t(`workshops.fieldErrors.${isFieldErrorKey(schemaMessage) ? schemaMessage : 'invalid'}`);
}
