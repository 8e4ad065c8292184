import type { CatalogManifest, Lesson } from '@domain/catalog';
import { createHash } from 'node:crypto';
import { ContentError, type ContentProblem } from './ContentError';
import type { Content, LessonVideo, SourceLesson } from './types';

const VERSION_LENGTH = 16;

/** The documents of one catalog version. */
export interface Release {
  manifest: CatalogManifest;
  lessons: { lesson: Lesson; bodyMarkdown: string }[];
}

function resolveVideo(source: SourceLesson, published: Lesson | undefined): LessonVideo | ContentProblem {
  if (source.video) return source.video;
  const reference = { file: source.file, field: 'video' };
  const advice = `add ${source.id}.mp4 to the video directory`;
  if (!published) return { ...reference, message: `no video is published for this lesson yet: ${advice}` };
  // A video's media id names the course whose owners may watch it.
  if (published.courseId !== source.courseId) {
    return { ...reference, message: `the published video belongs to course ${published.courseId}: ${advice}` };
  }
  const { videoAssetId, videoSizeBytes, durationSec } = published;
  return { videoAssetId, videoSizeBytes, durationSec };
}

/** The version is a hash of everything that is published, so equal content has an equal version. */
export function buildRelease(content: Content, publishedLessons: Lesson[]): Release {
  const publishedById = new Map(publishedLessons.map((lesson) => [lesson.id, lesson]));
  const problems: ContentProblem[] = [];
  const lessons = content.lessons.flatMap((source) => {
    const { file, video, bodyMarkdown, ...fields } = source;
    const resolvedVideo = resolveVideo(source, publishedById.get(source.id));
    if (!('message' in resolvedVideo)) return [{ lesson: { ...fields, ...resolvedVideo }, bodyMarkdown }];
    problems.push(resolvedVideo);
    return [];
  });
  if (problems.length > 0) throw new ContentError(problems);

  const hash = createHash('sha256').update(JSON.stringify([content.manifest, lessons]));
  const version = hash.digest('hex').slice(0, VERSION_LENGTH);
  return {
    manifest: { ...content.manifest, version },
    lessons: lessons.map(({ lesson, bodyMarkdown }) => ({
      lesson: { ...lesson, catalogVersion: version },
      bodyMarkdown,
    })),
  };
}
