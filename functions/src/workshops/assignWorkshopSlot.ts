import { assignSlotRequestSchema, isSlotBeforeStart } from '@domain/workshops';
import { createRefusal, defineStaffCallable } from '../shared/defineCallable';
import { firestore } from '../shared/firestore';
import { requireWorkshop, ticketsCollection } from './documents';

/** Gives all of the tickets the same slot, or changes none of them. */
export const assignWorkshopSlot = defineStaffCallable(assignSlotRequestSchema, async (request) => {
  const { workshopId, ticketIds, slot } = request;
  const workshop = await requireWorkshop(workshopId);
  if (slot && isSlotBeforeStart(slot, workshop)) {
    const message = `slot.startTime ${slot.startTime} is before the workshop's startTime ${workshop.startTime}`;
    throw createRefusal('invalid-argument', 'slotBeforeStart', message);
  }

  const ticketRefs = [...new Set(ticketIds)].map((id) => ticketsCollection.doc(id));
  await firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...ticketRefs)) {
      if (snapshot.get('workshopId') !== workshopId || snapshot.get('status') !== 'bought') {
        throw createRefusal(
          'not-found',
          'ticketNotFound',
          `Workshop ${workshopId} has no ticket ${snapshot.id}`,
        );
      }
      transaction.update(snapshot.ref, { slot });
    }
  });
});
