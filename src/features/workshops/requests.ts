import type {
  AssignSlotRequest,
  SaveTicketChildRequest,
  SaveWorkshopRequest,
  Ticket,
  Workshop,
} from '@domain/workshops';
import type { Session } from '@/services/session';
import { ownTicketsCollection, workshopsCollection, workshopTicketsCollection } from './collections';

// These changes need the server's answer, so they bypass the outbox. Each stores its result at once,
// because the listener may deliver it only after the user has gone back to the list.

export async function saveTicketChild(
  { services, store }: Session,
  request: SaveTicketChildRequest,
): Promise<void> {
  store.put(ownTicketsCollection, await services.backend.callFunction<Ticket>('saveTicketChild', request));
}

export async function saveWorkshop(
  { services, store }: Session,
  request: SaveWorkshopRequest,
): Promise<void> {
  store.put(workshopsCollection, await services.backend.callFunction<Workshop>('saveWorkshop', request));
}

export async function assignSlot({ services, store }: Session, request: AssignSlotRequest): Promise<void> {
  await services.backend.callFunction('assignWorkshopSlot', request);
  store.runTransaction(() => {
    for (const ticketId of request.ticketIds) {
      const ticket = store.get(workshopTicketsCollection, ticketId);
      if (ticket) store.put(workshopTicketsCollection, { ...ticket, slot: request.slot });
    }
  });
}
