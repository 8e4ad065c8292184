import { saveEventRequestSchema, type AgendaEvent } from '@domain/agenda';
import { createRefusal, defineStaffCallable } from '../shared/defineCallable';
import { firestore } from '../shared/firestore';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';

export const saveEvent = defineStaffCallable(saveEventRequestSchema, ({ eventId, isNew, details }) =>
  updateWithPrecondition<AgendaEvent, object>(firestore.doc(`events/${eventId}`), (current) => {
    if (!current && !isNew)
      throw createRefusal('not-found', 'eventDeleted', `events/${eventId} does not exist`);
    return { data: { id: eventId, ...details }, result: {} };
  }),
);
