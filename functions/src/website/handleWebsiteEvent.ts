import { websiteEventSchema } from '@domain/websiteEvents';
import { onRequest, type Request } from 'firebase-functions/https';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import * as z from 'zod';
import { functionsRegion, websiteWebhookSecret } from '../shared/config';
import { applyWebsiteEvent } from './applyWebsiteEvent';

/** Returns why the signature is invalid, or null when it is valid. */
function findSignatureError(request: Request): string | null {
  const headers = {
    'webhook-id': request.get('webhook-id') ?? '',
    'webhook-timestamp': request.get('webhook-timestamp') ?? '',
    'webhook-signature': request.get('webhook-signature') ?? '',
  };
  try {
    new Webhook(websiteWebhookSecret.value()).verify(request.rawBody ?? '', headers, { jsonParse: false });
    return null;
  } catch (error) {
    if (error instanceof WebhookVerificationError) return error.message;
    throw error;
  }
}

export const handleWebsiteEvent = onRequest(
  { region: functionsRegion, secrets: [websiteWebhookSecret] },
  async (request, response) => {
    if (request.method !== 'POST') {
      response
        .status(405)
        .set('Allow', 'POST')
        .json({ error: `method must be POST, received ${request.method}` });
      return;
    }
    const signatureError = findSignatureError(request);
    if (signatureError) {
      response.status(401).json({ error: signatureError });
      return;
    }
    const event = websiteEventSchema.safeParse(request.body);
    if (!event.success) {
      response.status(400).json({ error: z.prettifyError(event.error) });
      return;
    }
    response.json({ outcome: await applyWebsiteEvent(event.data) });
  },
);
