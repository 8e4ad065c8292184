import { signOutAndDeleteLocalData, type Session } from '@/services/session';

/** Removing every photo and video of a long-standing account takes longer than a usual request. */
const DELETION_TIMEOUT_MS = 180_000;

export async function deleteAccount(session: Session, password: string): Promise<void> {
  const { auth, backend, crashReporter } = session.services;
  await auth.reauthenticate(password);
  await backend.callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
  // The account is gone by now, so a failure to remove a local file is not a failed deletion.
  await signOutAndDeleteLocalData(session).catch(crashReporter.reportError);
}
