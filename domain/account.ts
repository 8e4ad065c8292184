import * as z from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
/** Other members see the display name, so the default is not derived from the email address. */
export const DEFAULT_DISPLAY_NAME = 'Swim parent';

const MAX_EMAIL_LENGTH = 254;

// Each validation message in this file is the key of a translation.

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'emailRequired')
  .max(MAX_EMAIL_LENGTH, 'emailInvalid')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'emailInvalid' }));

export const passwordConfirmationSchema = z.object({ password: z.string().min(1, 'passwordRequired') });

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'passwordTooLong');

export const signInSchema = z.object({ email: emailSchema, ...passwordConfirmationSchema.shape });

export const displayNameRequestSchema = z.object({
  displayName: z.string().trim().min(1, 'nameRequired').max(MAX_DISPLAY_NAME_LENGTH, 'nameTooLong'),
});

export const roleRequestSchema = z.object({ email: emailSchema, role: z.enum(['parent', 'staff']) });

export type RoleRequest = z.infer<typeof roleRequestSchema>;

export interface StaffMember {
  id: string;
  email: string;
  displayName: string;
}
