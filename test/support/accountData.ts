// Arranges and inspects accounts through the website's events and the mailbox, for both Jest and Playwright.
import type { WebsiteEventPayload } from '@domain/websiteEvents';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendWebsiteEvent } from '../../dev/server/websiteEvents';
import { firestore, listMail } from './admin';

const POLL_INTERVAL_MS = 100;
const POLL_TIMEOUT_MS = 60_000;

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function formatInstant(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** Sends signed events one after another, and throws if the server does not accept one. */
export async function deliverEvents(...events: WebsiteEventPayload[]): Promise<void> {
  for (const event of events) {
    const response = await sendWebsiteEvent(event);
    if (!response.ok)
      throw new Error(`${event.type} returned status ${response.status}: ${await response.text()}`);
  }
}

export async function listUserIds(email: string): Promise<string[]> {
  const { docs } = await firestore.collection('users').where('email', '==', email).get();
  return docs.map((snapshot) => snapshot.id);
}

export async function waitForValue<Value>(
  description: string,
  readValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value !== undefined) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${description} did not appear within ${POLL_TIMEOUT_MS} ms`);
}

/** Returns the code in the recipient's message at `mailIndex`, once it has arrived. */
export function waitForResetCode(email: string, mailIndex = 0): Promise<string> {
  return waitForValue(
    `A code for ${email}`,
    async () => (await listMail(email))[mailIndex]?.text.match(/\d{6}/)?.[0],
  );
}
