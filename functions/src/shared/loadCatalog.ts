import { assembleCatalog, type Catalog, type CatalogManifest, type Lesson } from '@domain/catalog';
import { HttpsError } from 'firebase-functions/https';
import { firestore, readDocument } from './firestore';

let cachedCatalog: Catalog | null = null;

/** Costs one read while the published version is the one that this instance last loaded. */
export async function loadCatalog(): Promise<Catalog> {
  const manifest = (await firestore.doc('catalog/current').get()).data() as CatalogManifest | undefined;
  if (!manifest) throw new HttpsError('unavailable', 'catalog/current does not exist: publish the content');
  if (cachedCatalog?.version === manifest.version) return cachedCatalog;

  const lessons = await firestore.collection('lessons').get();
  const catalog = assembleCatalog(manifest, lessons.docs.map(readDocument<Lesson>));
  if (!catalog)
    throw new HttpsError('aborted', `Catalog version ${manifest.version} was replaced while loading`);
  cachedCatalog = catalog;
  return catalog;
}
