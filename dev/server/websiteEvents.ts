import type { WebsiteEventPayload } from '@domain/websiteEvents';
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { DEV_SECRETS } from '../secrets';
import { getFunctionUrl } from '../settings';

interface SigningOptions {
  secret?: string;
  sentAt?: Date;
}

/** Posts `event` to handleWebsiteEvent, signed as the instructor's website signs it. */
export function sendWebsiteEvent(
  event: WebsiteEventPayload,
  { secret = DEV_SECRETS.WEBSITE_WEBHOOK_SECRET, sentAt = new Date() }: SigningOptions = {},
): Promise<Response> {
  const messageId = `msg_${randomUUID()}`;
  const body = JSON.stringify(event);
  return fetch(getFunctionUrl('handleWebsiteEvent'), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
    },
    body,
  });
}
