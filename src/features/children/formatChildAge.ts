import { getAgeInMonths } from '@domain/children';
import { t } from 'i18next';

const FIRST_AGE_IN_YEARS_MONTHS = 24;

/** Formats an age as parents say it: in months up to two years. */
export function formatAge(ageMonths: number): string {
  if (ageMonths === 0) return t('children.age.newborn');
  return ageMonths < FIRST_AGE_IN_YEARS_MONTHS
    ? t('children.age.months', { count: ageMonths })
    : t('children.age.years', { count: Math.floor(ageMonths / 12) });
}

/** Returns null without a `birthDate`. */
export function formatChildAge(birthDate: string | null, now: Date = new Date()): string | null {
  return birthDate ? formatAge(getAgeInMonths(birthDate, now)) : null;
}
