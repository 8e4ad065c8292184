import { FUNCTIONS_REGION, getServiceUrl, LOOPBACK_HOST, PORTS } from './settings';

/** A development value for every `defineString` parameter of the functions. */
export const DEV_PARAMETERS = {
  FUNCTIONS_REGION,
  MEDIA_BUCKET_URL: `${getServiceUrl('devServer')}/media`,
  MEDIA_REGION: 'us-east-1',
  MEDIA_ACCESS_KEY_ID: 'dev-access-key',
  MAIL_FROM: 'Paddlekin <hello@example.com>',
};

/** A development value for every `defineSecret` parameter. They open nothing outside the dev stack. */
export const DEV_SECRETS = {
  MEDIA_SECRET_ACCESS_KEY: 'dev-secret-access-key',
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  WEBSITE_WEBHOOK_SECRET: `whsec_${Buffer.from('paddlekin-dev-webhook-secret').toString('base64')}`,
};
