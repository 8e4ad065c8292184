import * as z from 'zod';

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone }).format(0);
    return true;
  } catch {
    return false;
  }
}

/** An IANA name such as `Europe/London`. An abbreviation such as `BST` is ambiguous and is rejected. */
export const timeZoneSchema = z
  .string()
  .trim()
  .refine((name) => (name === 'UTC' || name.includes('/')) && isKnownTimeZone(name), 'timeZoneInvalid');

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Formats `America/New_York` as `New York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
