import type { BlockedMember, Contribution } from '@domain/community';
import type { OutboxOperation } from '@/services/outbox';
import { getServerTime, type Session } from '@/services/session';
import { mirrorQuery, type Collection } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';

export const blockedMembersCollection: Collection<BlockedMember> = {
  name: 'blockedMembers',
  getSortKey: (member) => member.createdAt,
};

function getCollectionPath({ userId }: Session): string {
  return `users/${userId}/blockedMembers`;
}

export const blockMemberOperation: OutboxOperation<BlockedMember> = {
  name: 'blockMember',
  collection: blockedMembersCollection,
  send: (member, session) =>
    session.services.backend.setDocument(`${getCollectionPath(session)}/${member.id}`, member),
};

export const unblockMemberOperation: OutboxOperation<{ memberId: string }> = {
  name: 'unblockMember',
  collection: blockedMembersCollection,
  send: ({ memberId }, session) =>
    session.services.backend.deleteDocument(`${getCollectionPath(session)}/${memberId}`),
};

export function blockAuthor(session: Session, { userId, displayName }: Contribution): void {
  const member = { id: userId, displayName, createdAt: Math.round(getServerTime(session)) };
  session.store.runTransaction(() => {
    session.store.put(blockedMembersCollection, member);
    session.outbox.enqueue(blockMemberOperation, { documentId: userId }, member);
  });
}

export function unblockMember({ store, outbox }: Session, memberId: string): void {
  store.runTransaction(() => {
    store.remove(blockedMembersCollection, memberId);
    outbox.enqueue(unblockMemberOperation, { documentId: memberId }, { memberId });
  });
}

export function startBlockedMembersSync(session: Session): Unsubscribe {
  return mirrorQuery(session, blockedMembersCollection, { path: getCollectionPath(session) });
}
