import {
  areDetailsLocked,
  getDetailsLockTime,
  saveTicketChildRequestSchema,
  type Ticket,
} from '@domain/workshops';
import { createRefusal, defineMemberCallable } from '../shared/defineCallable';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';
import { requireWorkshop, ticketsCollection } from './documents';

export const saveTicketChild = defineMemberCallable(
  saveTicketChildRequestSchema,
  async ({ ticketId, child }, { userId }): Promise<Ticket> => {
    function requireOwnTicket(ticket: Ticket | undefined): Ticket {
      if (ticket?.userId !== userId || ticket.status !== 'bought') {
        throw createRefusal('not-found', 'ticketNotFound', `User ${userId} holds no ticket ${ticketId}`);
      }
      return ticket;
    }

    const ref = ticketsCollection.doc(ticketId);
    const { workshopId } = requireOwnTicket((await ref.get()).data() as Ticket | undefined);
    const workshop = await requireWorkshop(workshopId);
    if (areDetailsLocked(workshop, Date.now())) {
      const message = `Ticket ${ticketId} was locked at ${getDetailsLockTime(workshop)}`;
      throw createRefusal('failed-precondition', 'detailsLocked', message);
    }

    // The second check keeps the details off a ticket that was refunded or transferred meanwhile.
    return updateWithPrecondition<Ticket, Ticket>(ref, (ticket) => ({
      data: { child },
      result: { ...requireOwnTicket(ticket), child },
    }));
  },
);
