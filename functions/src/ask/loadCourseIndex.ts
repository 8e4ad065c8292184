import type { Catalog, LessonContent } from '@domain/catalog';
import { firestore, readDocument } from '../shared/firestore';
import { loadCatalog } from '../shared/loadCatalog';
import { buildCourseIndex, type CourseIndex } from './retrieval/courseIndex';
import { loadEnglish, type English } from './retrieval/english';

let english: English | undefined;
let cachedIndex: { version: string; index: CourseIndex } | undefined;

async function indexCatalog(catalog: Catalog): Promise<CourseIndex> {
  const { docs } = await firestore.collectionGroup('lessonContents').get();
  const bodies = new Map(
    docs.map(readDocument<LessonContent>).map(({ id, bodyMarkdown }) => [id, bodyMarkdown]),
  );
  const lessons = catalog.lessons.map((lesson) => ({ ...lesson, bodyMarkdown: bodies.get(lesson.id) ?? '' }));
  english ??= loadEnglish();
  return buildCourseIndex(lessons, catalog.synonyms, english);
}

/** Each instance keeps the index in memory and rebuilds it when a new version has been published. */
export async function loadCourseIndex(): Promise<CourseIndex> {
  const catalog = await loadCatalog();
  if (cachedIndex?.version !== catalog.version) {
    cachedIndex = { version: catalog.version, index: await indexCatalog(catalog) };
  }
  return cachedIndex.index;
}
