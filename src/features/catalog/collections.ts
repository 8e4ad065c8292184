import type { Entitlement } from '@domain/access';
import type { Catalog } from '@domain/catalog';
import type { Session } from '@/services/session';
import type { Collection } from '@/services/store';

export const CATALOG_ID = 'current';

export interface CourseText {
  /** The course id. */
  id: string;
  catalogVersion: string;
  markdownByLessonId: Record<string, string>;
}

export const catalogCollection: Collection<Catalog & { id: string }> = { name: 'catalog' };
export const courseTextsCollection: Collection<CourseText> = { name: 'courseTexts' };
export const entitlementsCollection: Collection<Entitlement> = { name: 'entitlements' };

export function readCatalog({ store }: Session): Catalog | null {
  return store.get(catalogCollection, CATALOG_ID);
}

export function readEntitlements({ store }: Session): Entitlement[] {
  return store.list(entitlementsCollection);
}
