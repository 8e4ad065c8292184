import type { TestSubmission } from '@domain/finalTest';
import type { Session } from '@/services/session';
import { listenToQuery, storeSnapshot } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';
import { SUBMISSIONS_PATH, submissionsCollection } from './collections';
import { deleteObsoleteDrafts } from './drafts';

export function storeSubmissions(
  session: Session,
  submissions: TestSubmission[],
  { isPartial = false } = {},
): void {
  session.store.runTransaction(() => {
    storeSnapshot(session, submissionsCollection, submissions, { isPartial });
    deleteObsoleteDrafts(session);
  });
}

export function startSubmissionsSync(session: Session): Unsubscribe {
  return listenToQuery<TestSubmission>(
    session,
    { path: SUBMISSIONS_PATH, where: [['userId', '==', session.userId]] },
    (submissions) => storeSubmissions(session, submissions),
  );
}
