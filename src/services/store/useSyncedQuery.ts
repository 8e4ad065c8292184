import { useEffect, useState } from 'react';
import type { StoredDocument } from '../backend/backend';
import { useIsOnline } from '../network/connectivity';
import type { Collection, ListOptions } from './collection';
import { useDocuments, useSetting } from './hooks';
import { getSyncedSetting } from './mirror';

const FIRST_SYNC_TIMEOUT_MS = 20_000;

/** The shape that QueryView takes. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => void;
}

/** `data` is undefined until a listener first delivers it. That counts as an error offline or after a timeout. */
export function useSyncedQuery<Data>(data: Data | undefined): QueryState<Data> {
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isWaiting = data === undefined;

  useEffect(() => {
    if (!isWaiting || hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_SYNC_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, hasTimedOut]);

  // The listener keeps retrying by itself, so trying again only restarts the wait.
  return { data, isError: isWaiting && (hasTimedOut || !isOnline), refetch: () => setHasTimedOut(false) };
}

export function useIsSynced(collectionName: string, groupKey?: string): boolean {
  const [isSynced] = useSetting(getSyncedSetting(collectionName, groupKey));
  return isSynced;
}

/** Lists a mirrored collection, with a loading state until the server has answered once on this device. */
export function useSyncedDocuments<Document extends StoredDocument>(
  collection: Collection<Document>,
  options: ListOptions = {},
): QueryState<Document[]> {
  const documents = useDocuments(collection, options);
  const isCollectionSynced = useIsSynced(collection.name);
  const isGroupSynced = useIsSynced(collection.name, options.groupKey);
  return useSyncedQuery(isCollectionSynced || isGroupSynced || documents.length > 0 ? documents : undefined);
}
