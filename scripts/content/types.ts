import type { CatalogManifest, Lesson } from '@domain/catalog';

/** A file to store in the bucket. Its `mediaId` contains the hash of its bytes. */
export interface Asset {
  mediaId: string;
  sourcePath: string;
  contentType: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export type LessonVideo = Pick<Lesson, 'videoAssetId' | 'videoSizeBytes' | 'durationSec'>;

export interface SourceLesson extends Omit<Lesson, keyof LessonVideo | 'catalogVersion'> {
  /** The Markdown file, relative to the content directory. */
  file: string;
  bodyMarkdown: string;
  /** Null when there is no video file: the lesson keeps the video that is published for its id. */
  video: LessonVideo | null;
}

/** A validated content directory. Lessons are in route order. */
export interface Content {
  manifest: Omit<CatalogManifest, 'version'>;
  lessons: SourceLesson[];
  assets: Asset[];
}
