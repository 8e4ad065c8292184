import { hasCourseAccess, type Entitlement } from '@domain/access';
import {
  assembleCatalog,
  type Catalog,
  type CatalogManifest,
  type Lesson,
  type LessonContent,
} from '@domain/catalog';
import { isRefusal } from '@/services/backend/BackendError';
import { createRetryingTask } from '@/services/network/retry';
import { getServerTime, type Session } from '@/services/session';
import { listenToDocument, listenToQuery, storeSnapshot } from '@/services/store';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';
import {
  CATALOG_ID,
  catalogCollection,
  courseTextsCollection,
  entitlementsCollection,
  readCatalog,
  readEntitlements,
  type CourseText,
} from './collections';

async function fetchCatalog(session: Session, manifest: CatalogManifest): Promise<Catalog> {
  const storedCatalog = readCatalog(session);
  if (storedCatalog?.version === manifest.version) return storedCatalog;
  const catalog = assembleCatalog(
    manifest,
    await session.services.backend.fetchQuery<Lesson>({ path: 'lessons' }),
  );
  if (!catalog) throw new Error(`Catalog version ${manifest.version} was replaced while loading`);
  return catalog;
}

/** Returns null when the server refuses the course, which it does if the device clock hides an expiry. */
async function fetchCourseText(
  session: Session,
  courseId: string,
  catalogVersion: string,
): Promise<CourseText | null> {
  const storedText = session.store.get(courseTextsCollection, courseId);
  if (storedText?.catalogVersion === catalogVersion) return storedText;
  try {
    const contents = await session.services.backend.fetchQuery<LessonContent>({
      path: `courses/${courseId}/lessonContents`,
    });
    const markdownByLessonId = Object.fromEntries(contents.map(({ id, bodyMarkdown }) => [id, bodyMarkdown]));
    return { id: courseId, catalogVersion, markdownByLessonId };
  } catch (error) {
    if (isRefusal(error)) return null;
    throw error;
  }
}

/** Stores a version and its accessible text in one transaction. Text that is no longer accessible is removed. */
async function syncCatalog(session: Session, manifest: CatalogManifest, signal: AbortSignal): Promise<void> {
  const entitlements = readEntitlements(session);
  const serverTime = getServerTime(session);
  const accessibleCourses = manifest.courses.filter(({ id }) =>
    hasCourseAccess(entitlements, id, serverTime),
  );
  const [catalog, courseTexts] = await Promise.all([
    fetchCatalog(session, manifest),
    Promise.all(accessibleCourses.map(({ id }) => fetchCourseText(session, id, manifest.version))),
  ]);
  if (signal.aborted) return;
  session.store.runTransaction(() => {
    storeSnapshot(session, catalogCollection, [{ ...catalog, id: CATALOG_ID }]);
    storeSnapshot(
      session,
      courseTextsCollection,
      courseTexts.filter((text) => text !== null),
    );
  });
}

export function startCatalogSync(session: Session): Unsubscribe {
  let manifest: CatalogManifest | null = null;
  let hasEntitlements = false;
  const task = createRetryingTask(async (signal) => {
    if (manifest && hasEntitlements) await syncCatalog(session, manifest, signal);
  });

  return combineUnsubscribes(
    listenToDocument<CatalogManifest>(session, `catalog/${CATALOG_ID}`, (document) => {
      manifest = document;
      task.request();
    }),
    listenToQuery<Entitlement>(session, { path: `users/${session.userId}/entitlements` }, (entitlements) => {
      storeSnapshot(session, entitlementsCollection, entitlements);
      hasEntitlements = true;
      task.request();
    }),
    task.stop,
  );
}
