import type { StoredDocument } from '../backend/backend';

/** Describes one kind of document in the offline copy. Its name is part of the stored format. */
export interface Collection<Document extends StoredDocument> {
  name: string;
  /** Orders lists. A number must be a non-negative integer. The default order is by id. */
  getSortKey?(document: Document): number | string;
  /** Splits the collection into separately read lists, such as the messages of one thread. */
  getGroupKey?(document: Document): string;
  /** Names the child with whom the document is deleted. */
  getChildId?(document: Document): string | null;
}

export interface ListOptions {
  /** Required for a collection with `getGroupKey`. */
  groupKey?: string;
  order?: 'asc' | 'desc';
  limit?: number;
}

const SORT_KEY_DIGIT_COUNT = 16;

export function getIndexColumns<Document extends StoredDocument>(
  collection: Collection<Document>,
  document: Document,
): { groupKey: string; sortKey: string; childId: string | null } {
  const sortKey = collection.getSortKey?.(document) ?? '';
  return {
    groupKey: collection.getGroupKey?.(document) ?? '',
    sortKey: typeof sortKey === 'number' ? String(sortKey).padStart(SORT_KEY_DIGIT_COUNT, '0') : sortKey,
    childId: collection.getChildId?.(document) ?? null,
  };
}
