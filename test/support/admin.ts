// Arranges and inspects emulator data through the Admin SDK, for both Jest and Playwright.
import '../../dev/emulatorEnvironment';

import type { Child } from '@domain/children';
import { randomUUID } from 'node:crypto';
import { DEV_PASSWORD } from '../../dev/logins';
import {
  writeAccount,
  writeChild,
  writeProgress,
  type Account,
  type AccountAccess,
} from '../../dev/seed/writeAccount';
import type { Mail } from '../../dev/server/mailbox';
import { getServiceUrl } from '../../dev/settings';

export { auth, firestore } from '../../functions/src/shared/firestore';
export { loadCatalog } from '../../functions/src/shared/loadCatalog';
export { writeProgress, type Account };

export type AccountOptions = Partial<AccountAccess & Pick<Account, 'displayName'>>;

/** Creates a unique account. By default it is a parent with an active subscription and no children. */
export async function createAccount({
  displayName = 'Robin',
  ...access
}: AccountOptions = {}): Promise<Account> {
  const userId = randomUUID();
  const account = { userId, email: `${userId}@example.com`, password: DEV_PASSWORD, displayName };
  await writeAccount(account, { role: 'parent', subscription: 'active', courseIds: [], ...access });
  return account;
}

export async function createChild(
  { userId }: Pick<Account, 'userId'>,
  overrides: Partial<Child> = {},
): Promise<Child> {
  const child: Child = {
    id: randomUUID(),
    userId,
    name: 'Mila',
    birthDate: '2022-03-14',
    environment: 'pool',
    createdAt: Date.now(),
    ...overrides,
  };
  await writeChild(child);
  return child;
}

/** Marks the lessons done a minute ago, and awards the beads and stamps that follow. */
export async function completeLessons(child: Child, lessonIds: string[]): Promise<void> {
  const completion = { done: true, updatedAt: Date.now() - 60_000 };
  const entries = lessonIds.map((lessonId) => ({ lessonId, completion }));
  await writeProgress(child.userId, child.id, entries);
}

/** Returns the mail that the dev server received for `recipient`, oldest first. */
export async function listMail(recipient: string): Promise<Mail[]> {
  const response = await fetch(`${getServiceUrl('devServer')}/mail?to=${encodeURIComponent(recipient)}`);
  return (await response.json()) as Mail[];
}
