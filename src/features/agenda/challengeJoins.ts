import type { ChallengeJoin } from '@domain/agenda';
import type { OutboxOperation } from '@/services/outbox';
import type { Session } from '@/services/session';
import { mirrorQuery, type Collection } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';

/** The id is the event's id. */
export const challengeJoinsCollection: Collection<ChallengeJoin & { id: string }> = {
  name: 'challengeJoins',
};

export const joinChallengeOperation: OutboxOperation<ChallengeJoin> = {
  name: 'joinChallenge',
  collection: challengeJoinsCollection,
  send: (join, { services, userId }) =>
    services.backend.setDocument(`users/${userId}/challengeJoins/${join.eventId}`, join),
};

export const leaveChallengeOperation: OutboxOperation<{ eventId: string }> = {
  name: 'leaveChallenge',
  collection: challengeJoinsCollection,
  send: ({ eventId }, { services, userId }) =>
    services.backend.deleteDocument(`users/${userId}/challengeJoins/${eventId}`),
};

export function joinChallenge({ store, outbox, userId }: Session, eventId: string): void {
  const join = { eventId, userId, joinedAt: Date.now() };
  store.runTransaction(() => {
    store.put(challengeJoinsCollection, { ...join, id: eventId });
    outbox.enqueue(joinChallengeOperation, { documentId: eventId }, join);
  });
}

export function leaveChallenge({ store, outbox }: Session, eventId: string): void {
  store.runTransaction(() => {
    store.remove(challengeJoinsCollection, eventId);
    outbox.enqueue(leaveChallengeOperation, { documentId: eventId }, { eventId });
  });
}

export function startChallengeJoinSync(session: Session): Unsubscribe {
  return mirrorQuery(session, challengeJoinsCollection, { path: `users/${session.userId}/challengeJoins` });
}
