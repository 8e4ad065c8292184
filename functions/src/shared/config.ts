import { defineSecret, defineString } from 'firebase-functions/params';

export const functionsRegion = defineString('FUNCTIONS_REGION', { default: 'us-central1' });

/** The path-style address of the bucket, such as https://media.example.com/paddlekin. */
export const mediaBucketUrl = defineString('MEDIA_BUCKET_URL');
export const mediaRegion = defineString('MEDIA_REGION');
export const mediaAccessKeyId = defineString('MEDIA_ACCESS_KEY_ID');
export const mediaSecretAccessKey = defineSecret('MEDIA_SECRET_ACCESS_KEY');

export const mailFrom = defineString('MAIL_FROM');
export const smtpUrl = defineSecret('SMTP_URL');

export const websiteWebhookSecret = defineSecret('WEBSITE_WEBHOOK_SECRET');
