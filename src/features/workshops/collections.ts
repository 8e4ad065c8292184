import type { Ticket, Workshop } from '@domain/workshops';
import type { Session } from '@/services/session';
import { mirrorQuery, type Collection } from '@/services/store';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';

export const workshopsCollection: Collection<Workshop> = { name: 'workshops' };

export const ownTicketsCollection: Collection<Ticket> = { name: 'tickets' };

/** Every ticket of the workshops that a staff member has opened, so that the groups show at the pool. */
export const workshopTicketsCollection: Collection<Ticket> = {
  name: 'workshopTickets',
  getGroupKey: (ticket) => ticket.workshopId,
};

export function startWorkshopsSync(session: Session): Unsubscribe {
  return combineUnsubscribes(
    mirrorQuery(session, workshopsCollection, { path: 'workshops' }),
    mirrorQuery(session, ownTicketsCollection, {
      path: 'tickets',
      where: [
        ['userId', '==', session.userId],
        ['status', '==', 'bought'],
      ],
    }),
  );
}

export function startWorkshopTicketsSync(session: Session, workshopId: string): Unsubscribe {
  return mirrorQuery(
    session,
    workshopTicketsCollection,
    {
      path: 'tickets',
      where: [
        ['workshopId', '==', workshopId],
        ['status', '==', 'bought'],
      ],
    },
    { groupKey: workshopId },
  );
}
