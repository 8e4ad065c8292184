import * as z from 'zod';

const requiredText = z.string('is missing').trim().min(1, 'is missing');

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredText,
  EXPO_PUBLIC_FUNCTIONS_REGION: requiredText.default('us-central1'),
  EXPO_PUBLIC_WEBSITE_URL: requiredText.startsWith('https://').transform((url) => url.replace(/\/+$/, '')),
  EXPO_PUBLIC_STREAM_URL_TEMPLATE: requiredText.includes('{playbackId}'),
  EXPO_PUBLIC_EMERGENCY_NUMBER: requiredText.regex(/^\d+$/, 'must be digits'),
  EXPO_PUBLIC_SENTRY_DSN: requiredText,
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every missing or malformed setting. */
export function readSettings(): Settings {
  // Expo inlines a variable only where its full name is written out.
  const environment: Record<keyof Settings, unknown> = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    EXPO_PUBLIC_WEBSITE_URL: process.env.EXPO_PUBLIC_WEBSITE_URL,
    EXPO_PUBLIC_STREAM_URL_TEMPLATE: process.env.EXPO_PUBLIC_STREAM_URL_TEMPLATE,
    EXPO_PUBLIC_EMERGENCY_NUMBER: process.env.EXPO_PUBLIC_EMERGENCY_NUMBER,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
  const result = settingsSchema.safeParse(environment);
  if (!result.success)
    throw new Error(`Invalid settings; see .env.example.\n${z.prettifyError(result.error)}`);
  return result.data;
}
