import { readContent } from '../../scripts/content/readContent';
import { CONTENT_DIRECTORY } from '../../dev/sample-media/paths';
import { buildCourseIndex, type CourseIndex } from '../../functions/src/ask/retrieval/courseIndex';
import { loadEnglish } from '../../functions/src/ask/retrieval/english';

/** Indexes `content/`, with every lesson repeated `copyCount` times. */
export async function indexStarterCourse(copyCount = 1): Promise<CourseIndex> {
  const { lessons, manifest } = await readContent(CONTENT_DIRECTORY);
  const copies = Array.from({ length: copyCount }, (_, copyIndex) =>
    lessons.map((lesson) => (copyIndex === 0 ? lesson : { ...lesson, id: `${lesson.id}-${copyIndex}` })),
  );
  return buildCourseIndex(copies.flat(), manifest.synonyms, loadEnglish());
}
