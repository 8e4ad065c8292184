import { mergeTicketEvent, type Ticket, type TicketEvent } from '@domain/workshops';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';
import { ticketsCollection } from './documents';

/** Records a purchase or refund. Events may repeat, arrive in any order and precede their workshop. */
export function applyTicketEvent(userId: string, event: TicketEvent): Promise<void> {
  return updateWithPrecondition<Ticket, void>(ticketsCollection.doc(event.ticketId), (ticket) => ({
    data: mergeTicketEvent(ticket, userId, event) ?? undefined,
    result: undefined,
  }));
}
