import type { AgendaEvent } from '@domain/agenda';
import { useDocument, useIsSynced, useSyncedQuery, type QueryState } from '@/services/store';
import { eventsCollection } from '../events';

/** `data` is null when the agenda has no such event. */
export function useEvent(eventId: string): QueryState<AgendaEvent | null> {
  const event = useDocument(eventsCollection, eventId);
  const isSynced = useIsSynced(eventsCollection.name);
  return useSyncedQuery(event ?? (isSynced ? null : undefined));
}
