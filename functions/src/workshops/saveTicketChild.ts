import {
  areDetailsLocked,
  getDetailsLockTime,
  saveTicketChildRequestSchema,
  type Ticket,
} from '@domain/workshops';
import { createRefusal, defineMemberCallable } from '../shared/defineCallable';
import { readDocument } from '../shared/firestore';
import { requireWorkshop, ticketsCollection } from './documents';

export const saveTicketChild = defineMemberCallable(
  saveTicketChildRequestSchema,
  async ({ ticketId, child }, { userId }): Promise<Ticket> => {
    const snapshot = await ticketsCollection.doc(ticketId).get();
    const ticket = snapshot.exists ? readDocument<Ticket>(snapshot) : null;
    if (ticket?.userId !== userId || ticket.status !== 'bought') {
      throw createRefusal('not-found', 'ticketNotFound', `User ${userId} holds no ticket ${ticketId}`);
    }

    const workshop = await requireWorkshop(ticket.workshopId);
    if (areDetailsLocked(workshop, Date.now())) {
      const message = `Ticket ${ticketId} was locked at ${getDetailsLockTime(workshop)}`;
      throw createRefusal('failed-precondition', 'detailsLocked', message);
    }

    // The precondition keeps the details off a ticket that was refunded or transferred meanwhile.
    await snapshot.ref.update({ child }, { lastUpdateTime: snapshot.updateTime });
    return { ...ticket, child };
  },
);
