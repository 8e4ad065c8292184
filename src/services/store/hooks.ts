import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { StoredDocument } from '../backend/backend';
import { useSession } from '../session/session';
import type { Collection, ListOptions } from './collection';
import { clearSetting, readSetting, settingsCollection, writeSetting, type Setting } from './settings';

function getLocalQueryKey(collectionName: string): string[] {
  return ['local', collectionName];
}

/** Reads again at once rather than invalidating, so that a screen opened right after a write sees it. */
export function refreshLocalQueries(queryClient: QueryClient, collectionName: string): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: getLocalQueryKey(collectionName) })) {
    const readData = query.options.queryFn as () => unknown;
    queryClient.setQueryData(query.queryKey, readData());
  }
}

/** Reads SQLite during the first render, so there is no loading state, and again when the collection changes. */
export function useLocalQuery<Data>(
  collectionName: string,
  parameters: unknown[],
  readData: () => Data,
  { isSubscribed } = { isSubscribed: true },
): Data {
  const { data } = useQuery({
    queryKey: [...getLocalQueryKey(collectionName), ...parameters],
    queryFn: readData,
    initialData: readData,
    subscribed: isSubscribed,
    staleTime: Infinity,
    // Keeping an unobserved result would cost a read on every change.
    gcTime: 0,
  });
  return data as Data;
}

export function useDocument<Document extends StoredDocument>(
  collection: Collection<Document>,
  id: string,
): Document | null {
  const { store } = useSession();
  return useLocalQuery(collection.name, ['document', id], () => store.get(collection, id));
}

export function useDocuments<Document extends StoredDocument>(
  collection: Collection<Document>,
  options: ListOptions = {},
): Document[] {
  const { store } = useSession();
  return useLocalQuery(collection.name, ['list', options], () => store.list(collection, options));
}

export function useDocumentCount<Document extends StoredDocument>(
  collection: Collection<Document>,
  groupKey?: string,
): number {
  const { store } = useSession();
  return useLocalQuery(collection.name, ['count', groupKey], () => store.count(collection, groupKey));
}

export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const { store } = useSession();
  const value = useLocalQuery(settingsCollection.name, [setting.name], () => readSetting(store, setting));
  return [value, (newValue) => writeSetting(store, setting, newValue)];
}

/**
 * Like useState, but the value outlasts the screen and a restart until it is cleared.
 * `draft.name` must not change while the component is mounted.
 */
export function useDraft<Value>(draft: Setting<Value>): [Value, (value: Value) => void, () => void] {
  const { store } = useSession();
  const [value, setValue] = useState(() => readSetting(store, draft));

  function saveDraft(newValue: Value): void {
    setValue(newValue);
    writeSetting(store, draft, newValue);
  }

  function clearDraft(): void {
    setValue(draft.defaultValue);
    clearSetting(store, draft);
  }

  return [value, saveDraft, clearDraft];
}
