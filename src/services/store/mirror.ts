import type { QuerySpec, StoredDocument } from '../backend/backend';
import { subscribeWithRetry } from '../network/retry';
import type { Session } from '../session/session';
import type { Unsubscribe } from '../unsubscribe';
import type { Collection } from './collection';
import type { SnapshotScope } from './LocalStore';
import { readSetting, writeSetting, type Setting } from './settings';

/** Records that the server has answered at least once, which tells an empty list from one not yet loaded. */
export function getSyncedSetting(collectionName: string, groupKey = ''): Setting<boolean> {
  return { name: `synced/${collectionName}/${groupKey}`, defaultValue: false };
}

export function markSynced({ store }: Session, collectionName: string, groupKey?: string): void {
  const setting = getSyncedSetting(collectionName, groupKey);
  if (!readSetting(store, setting)) writeSetting(store, setting, true);
}

export function storeSnapshot<Document extends StoredDocument>(
  session: Session,
  collection: Collection<Document>,
  documents: Document[],
  scope: SnapshotScope = {},
): void {
  const { store, outbox } = session;
  store.runTransaction(() => {
    store.applySnapshot(collection, documents, outbox.getPendingIds(collection.name), scope);
    markSynced(session, collection.name, scope.groupKey);
  });
}

export function listenToQuery<Document extends StoredDocument>(
  { services }: Session,
  spec: QuerySpec,
  onDocuments: (documents: Document[]) => void,
): Unsubscribe {
  return subscribeWithRetry((onError) => services.backend.subscribeToQuery(spec, onDocuments, onError));
}

export function listenToDocument<Document extends object>(
  { services }: Session,
  path: string,
  onDocument: (document: Document | null) => void,
): Unsubscribe {
  return subscribeWithRetry((onError) => services.backend.subscribeToDocument(path, onDocument, onError));
}

/** Keeps `collection`, or one group of it, equal to the query's result, apart from unsent edits. */
export function mirrorQuery<Document extends StoredDocument>(
  session: Session,
  collection: Collection<Document>,
  spec: QuerySpec,
  scope: SnapshotScope = {},
): Unsubscribe {
  return listenToQuery<Document>(session, spec, (documents) =>
    storeSnapshot(session, collection, documents, scope),
  );
}

/** Keeps `collection` equal to the one document at `path`. */
export function mirrorDocument<Document extends StoredDocument>(
  session: Session,
  collection: Collection<Document>,
  path: string,
): Unsubscribe {
  return listenToDocument<Document>(session, path, (document) =>
    storeSnapshot(session, collection, document ? [document] : []),
  );
}
