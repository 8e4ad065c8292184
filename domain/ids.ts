import * as z from 'zod';

/** An identifier that is safe as one segment of a Firestore path, a media id or a file path. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/, 'must be 1 to 128 letters, digits, hyphens or underscores')
  // Identifiers are also used as object keys, where these names would resolve to inherited properties.
  .refine((id) => !(id in Object.prototype), 'is a reserved name');
