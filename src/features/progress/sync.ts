import type { Session } from '@/services/session';
import { listenToQuery, markSynced } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';
import { serverProgressCollection, storeServerProgress, type StoredProgress } from './collections';

export function startProgressSync(session: Session): Unsubscribe {
  return listenToQuery<StoredProgress>(session, { path: `users/${session.userId}/progress` }, (documents) => {
    session.store.runTransaction(() => {
      documents.forEach((progress) => storeServerProgress(session, progress.id, progress));
      markSynced(session, serverProgressCollection.name);
    });
  });
}
