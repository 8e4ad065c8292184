import { isSlotBeforeStart, saveWorkshopRequestSchema, type Ticket, type Workshop } from '@domain/workshops';
import { isDeepStrictEqual } from 'node:util';
import { createRefusal, defineStaffCallable } from '../shared/defineCallable';
import { firestore, readDocument } from '../shared/firestore';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';
import { resolveWorkshop } from './resolveWorkshop';
import { requireWorkshop, ticketsCollection, workshopsCollection } from './documents';

async function createWorkshop(workshop: Workshop): Promise<void> {
  if (workshop.startsAt <= Date.now()) {
    throw createRefusal('invalid-argument', 'startInPast', `startsAt ${workshop.startsAt} is in the past`);
  }
  await updateWithPrecondition<Workshop, void>(workshopsCollection.doc(workshop.id), (existing) => {
    // An equal document means that this request is a repeat whose first response was lost.
    if (existing && !isDeepStrictEqual(existing, workshop)) {
      throw createRefusal('already-exists', 'codeTaken', `Workshop id ${workshop.id} is in use`);
    }
    return { data: workshop, result: undefined };
  });
}

/** Also removes the slots that would now precede the start. */
async function updateWorkshop(workshop: Workshop): Promise<void> {
  await requireWorkshop(workshop.id);
  const tickets = await ticketsCollection.where('workshopId', '==', workshop.id).get();
  const batch = firestore.batch().set(workshopsCollection.doc(workshop.id), workshop);
  for (const snapshot of tickets.docs) {
    const { slot } = readDocument<Ticket>(snapshot);
    if (slot && isSlotBeforeStart(slot, workshop)) batch.update(snapshot.ref, { slot: null });
  }
  await batch.commit();
}

export const saveWorkshop = defineStaffCallable(saveWorkshopRequestSchema, async (request) => {
  const workshop = resolveWorkshop(request.workshop);
  await (request.isNew ? createWorkshop(workshop) : updateWorkshop(workshop));
  return workshop;
});
