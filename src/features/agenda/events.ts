import type { AgendaEvent, SaveEventRequest } from '@domain/agenda';
import { subDays } from 'date-fns/subDays';
import type { Session } from '@/services/session';
import { mirrorQuery, type Collection } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';

const PAST_DAY_COUNT = 7;

export const eventsCollection: Collection<AgendaEvent> = {
  name: 'events',
  getSortKey: (event) => event.startsAt,
};

/** Leaves out old events, so that the number of reads does not grow with the agenda's history. */
export function startEventSync(session: Session): Unsubscribe {
  const earliestEnd = subDays(Date.now(), PAST_DAY_COUNT).getTime();
  return mirrorQuery(session, eventsCollection, { path: 'events', where: [['endsAt', '>=', earliestEnd]] });
}

export function saveEvent({ services }: Session, request: SaveEventRequest): Promise<void> {
  return services.backend.callFunction('saveEvent', request);
}

export function deleteEvent({ services }: Session, eventId: string): Promise<void> {
  return services.backend.callFunction('deleteEvent', { eventId });
}
