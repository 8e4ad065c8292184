import { isDeletedChild, type Child, type ChildDetails, type DeletedChild } from '@domain/children';
import { createId } from '@/services/ids';
import type { OutboxOperation } from '@/services/outbox';
import { deleteLocalChildData, type Session } from '@/services/session';
import { listenToQuery, storeSnapshot, writeSetting, type Collection, type Setting } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';

export const childrenCollection: Collection<Child> = {
  name: 'children',
  getSortKey: (child) => child.createdAt,
};

export const selectedChildIdSetting: Setting<string | null> = { name: 'selectedChildId', defaultValue: null };

export const saveChildOperation: OutboxOperation<Child> = {
  name: 'saveChild',
  collection: childrenCollection,
  createsChild: true,
  send: (child, { services, userId }) =>
    services.backend.setDocument(`users/${userId}/children/${child.id}`, child),
};

export const deleteChildOperation: OutboxOperation<{ childId: string }> = {
  name: 'deleteChild',
  collection: childrenCollection,
  send: (payload, { services }) => services.backend.callFunction('deleteChild', payload),
};

export function selectChild(session: Session, childId: string): void {
  writeSetting(session.store, selectedChildIdSetting, childId);
}

function saveChild({ store, outbox }: Session, child: Child): void {
  store.runTransaction(() => {
    store.put(childrenCollection, child);
    outbox.enqueue(saveChildOperation, { documentId: child.id, childId: child.id }, child);
  });
}

/** Adds the child and selects it. */
export function addChild(session: Session, details: ChildDetails): Child {
  const child = { ...details, id: createId(), userId: session.userId, createdAt: Date.now() };
  session.store.runTransaction(() => {
    saveChild(session, child);
    selectChild(session, child.id);
  });
  return child;
}

export function updateChild(session: Session, child: Child, details: ChildDetails): void {
  saveChild(session, { ...child, ...details });
}

function removeChildData(session: Session, childId: string): void {
  deleteLocalChildData(session, childId).catch(session.services.crashReporter.reportError);
}

export function deleteChild(session: Session, childId: string): void {
  session.store.runTransaction(() => {
    removeChildData(session, childId);
    session.store.remove(childrenCollection, childId);
    // The entry names no childId, so that it is not removed along with the child's data.
    session.outbox.enqueue(deleteChildOperation, { documentId: childId }, { childId });
  });
}

export function startChildrenSync(session: Session): Unsubscribe {
  return listenToQuery<Child | DeletedChild>(
    session,
    { path: `users/${session.userId}/children` },
    (documents) => {
      const children = documents.filter((document): document is Child => !isDeletedChild(document));
      session.store.runTransaction(() => {
        documents.filter(isDeletedChild).forEach(({ id }) => removeChildData(session, id));
        storeSnapshot(session, childrenCollection, children);
      });
    },
  );
}
