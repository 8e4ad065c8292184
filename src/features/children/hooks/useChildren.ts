import type { Child } from '@domain/children';
import { createContext, useContext } from 'react';
import { useDocuments, useSetting, useSyncedDocuments, type QueryState } from '@/services/store';
import { childrenCollection, selectedChildIdSetting } from '../children';

export function useChildren(): Child[] {
  return useDocuments(childrenCollection);
}

/** `data` is null for an account without children. */
export function useSelectedChildQuery(): QueryState<Child | null> {
  const query = useSyncedDocuments(childrenCollection);
  const [selectedChildId] = useSetting(selectedChildIdSetting);
  const children = query.data;
  return {
    ...query,
    data: children && (children.find(({ id }) => id === selectedChildId) ?? children[0] ?? null),
  };
}

export const SelectedChildContext = createContext<Child | null>(null);

/** Child setup, the account screen and staff screens also open without a child, so they must not call this. */
export function useSelectedChild(): Child {
  const child = useContext(SelectedChildContext);
  if (!child) throw new Error('useSelectedChild was called for an account without children');
  return child;
}
