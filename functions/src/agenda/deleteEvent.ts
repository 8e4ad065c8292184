import { deleteEventRequestSchema } from '@domain/agenda';
import { defineStaffCallable } from '../shared/defineCallable';
import { firestore } from '../shared/firestore';

export const deleteEvent = defineStaffCallable(deleteEventRequestSchema, async ({ eventId }) => {
  // The event goes first, because the rules accept a join for as long as it exists.
  await firestore.doc(`events/${eventId}`).delete();

  const joins = await firestore.collectionGroup('challengeJoins').where('eventId', '==', eventId).get();
  const writer = firestore.bulkWriter();
  await Promise.all([...joins.docs.map((join) => writer.delete(join.ref)), writer.close()]);
  return {};
});
