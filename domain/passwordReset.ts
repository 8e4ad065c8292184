import * as z from 'zod';
import { emailSchema, newPasswordSchema } from './account';

const MINUTE_MS = 60_000;

export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_LIFETIME_MINUTES = 15;
export const RESET_CODE_LIFETIME_MS = RESET_CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_RESET_ATTEMPT_COUNT = 5;
export const RESET_REQUEST_RETENTION_MS = 24 * 60 * MINUTE_MS;

const RESET_REQUEST_LIMITS = [
  { windowMs: RESET_CODE_LIFETIME_MS, maxRequestCount: 3 },
  { windowMs: RESET_REQUEST_RETENTION_MS, maxRequestCount: 8 },
];

/** Accepts a code pasted with spaces or hyphens. The message is the key of a translation. */
export const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), 'codeInvalid');

export const requestResetCodeSchema = z.object({ email: emailSchema });
export const verifyResetCodeSchema = z.object({ email: emailSchema, code: resetCodeSchema });
export const resetPasswordSchema = z.object({
  email: emailSchema,
  resetToken: z.string().min(1).max(128),
  password: newPasswordSchema,
});

export interface VerifyResetCodeResponse {
  /** Authorises one `resetPassword` call. */
  resetToken: string;
}

/** Returns the request times to store, or null when a request at `nowMs` exceeds a rate limit. */
export function admitResetRequest(requestTimesMs: number[], nowMs: number): number[] | null {
  const getTimesWithin = (windowMs: number): number[] =>
    requestTimesMs.filter((timeMs) => timeMs > nowMs - windowMs);
  const isLimited = RESET_REQUEST_LIMITS.some(
    ({ windowMs, maxRequestCount }) => getTimesWithin(windowMs).length >= maxRequestCount,
  );
  return isLimited ? null : [...getTimesWithin(RESET_REQUEST_RETENTION_MS), nowMs];
}
