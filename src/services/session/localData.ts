import type { Session } from './session';

function removeRows({ store, outbox }: Session, childId?: string): void {
  store.runTransaction(() => {
    outbox.removeAll(childId);
    store.removeAll(childId);
  });
}

/** Removes the rows synchronously, and resolves when the files are gone too. */
export function deleteLocalChildData(session: Session, childId: string): Promise<void> {
  removeRows(session, childId);
  return session.services.fileStorage.remove(`${session.userId}/children/${childId}`);
}

/** Signs out first, so that no listener writes the data back. */
export async function signOutAndDeleteLocalData(session: Session): Promise<void> {
  await session.services.auth.signOut();
  removeRows(session);
  await session.services.fileStorage.remove(session.userId);
}
