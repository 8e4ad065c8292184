import type { QueryClient } from '@tanstack/react-query';
import type { FeatureModule } from '@/features/featureModule';
import { startProfileSync, subscribeToRole } from '@/features/profile';
import { startOutboxSender } from '@/services/outbox/startOutboxSender';
import type { Session } from '@/services/session';
import { refreshLocalQueries } from '@/services/store/hooks';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';

function startMemberSync(session: Session, features: FeatureModule[]): Unsubscribe {
  return combineUnsubscribes(
    ...features.flatMap(({ startSync }) => (startSync ? [startSync(session)] : [])),
    startOutboxSender(
      session,
      features.flatMap(({ operations }) => operations ?? []),
    ),
  );
}

/** Runs the account's listeners and outbox, and refreshes its queries when its local data changes. */
export function startSession(
  session: Session,
  features: FeatureModule[],
  queryClient: QueryClient,
): Unsubscribe {
  let stopMemberSync: Unsubscribe | null = null;

  return combineUnsubscribes(
    session.store.subscribe((collectionName) => refreshLocalQueries(queryClient, collectionName)),
    startProfileSync(session),
    subscribeToRole(session, (role) => {
      stopMemberSync?.();
      stopMemberSync = role && startMemberSync(session, features);
    }),
    () => stopMemberSync?.(),
  );
}
