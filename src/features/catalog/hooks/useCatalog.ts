import type { Catalog, Lesson } from '@domain/catalog';
import { createContext, useContext } from 'react';
import { useDocument, useSyncedQuery, type QueryState } from '@/services/store';
import { CATALOG_ID, catalogCollection, courseTextsCollection } from '../collections';

export function useCatalogQuery(): QueryState<Catalog> {
  return useSyncedQuery(useDocument(catalogCollection, CATALOG_ID) ?? undefined);
}

export const CatalogContext = createContext<Catalog | null>(null);

/** The member's screens open only once the catalog is on the device. */
export function useCatalog(): Catalog {
  const catalog = useContext(CatalogContext);
  if (!catalog) throw new Error('useCatalog was called outside CatalogContext');
  return catalog;
}

export function useLessonMarkdown(lesson: Lesson): QueryState<string> {
  return useSyncedQuery(useDocument(courseTextsCollection, lesson.courseId)?.markdownByLessonId[lesson.id]);
}
