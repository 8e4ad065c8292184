import { BEAD_KEYS, type BeadKey } from './beads';

/** Names of the covers that ship inside the app. */
export const LESSON_ILLUSTRATIONS = [
  ...BEAD_KEYS,
  'bath',
  'pool',
  'sea',
  'safety',
  'warmth',
  'comfort',
  'crawl',
  'backstroke',
  'breaststroke',
  'treading',
] as const;

export type LessonIllustration = (typeof LESSON_ILLUSTRATIONS)[number];

export interface Price {
  /** In the currency's major unit, such as 9.99. */
  amount: number;
  /** ISO 4217 code. */
  currency: string;
}

export interface Stage {
  id: string;
  order: number;
  title: string;
}

export interface Course {
  id: string;
  stageId: string;
  order: number;
  title: string;
  /** Null when the course is available by subscription only. */
  price: Price | null;
}

/** The document `lessons/{id}`. Its text is in `courses/{courseId}/lessonContents/{id}`. */
export interface Lesson {
  id: string;
  courseId: string;
  order: number;
  title: string;
  aim: string;
  beadKey: BeadKey | null;
  minimumAgeMonths: number;
  illustration: LessonIllustration;
  /** The instructor's own cover, which replaces `illustration`. */
  coverAssetId: string | null;
  videoAssetId: string;
  videoSizeBytes: number;
  durationSec: number;
  catalogVersion: string;
}

export interface LessonContent {
  id: string;
  bodyMarkdown: string;
}

export interface Stamp {
  id: string;
  title: string;
  rule: 'beadEarned' | 'adventuresCount' | 'testPassed';
  /** The bead's order for `beadEarned`, the adventure count for `adventuresCount`, and 1 for `testPassed`. */
  threshold: number;
}

export interface Exercise {
  key: string;
  title: string;
  instructions: string;
  illustration: LessonIllustration;
}

export interface CatalogFile {
  id: string;
  title: string;
  description: string;
  kind: 'workbook' | 'gameGuide';
  /** The course that the file needs, or null when every member may download it. */
  courseId: string | null;
  mediaId: string;
  sizeBytes: number;
}

export interface Tier {
  id: 'monthly' | 'yearly';
  price: Price;
}

/** The document `catalog/current`. */
export interface CatalogManifest {
  version: string;
  stages: Stage[];
  courses: Course[];
  stamps: Stamp[];
  exercises: Exercise[];
  files: CatalogFile[];
  tiers: Tier[];
  /** Groups of words that Ask treats as equal. */
  synonyms: { words: string[] }[];
}

/** One published version. Stages, courses and lessons are in route order. */
export interface Catalog extends CatalogManifest {
  lessons: Lesson[];
}

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.order - second.order);
}

/** Returns null when a publish happened between reading `manifest` and reading `lessons`. */
export function assembleCatalog(manifest: CatalogManifest, lessons: Lesson[]): Catalog | null {
  if (lessons.some((lesson) => lesson.catalogVersion !== manifest.version)) return null;
  const stages = sortByOrder(manifest.stages);
  const courses = stages.flatMap((stage) =>
    sortByOrder(manifest.courses.filter((course) => course.stageId === stage.id)),
  );
  const orderedLessons = courses.flatMap((course) => sortByOrder(getCourseLessons({ lessons }, course.id)));
  return { ...manifest, stages, courses, lessons: orderedLessons };
}

export function findLesson(catalog: Pick<Catalog, 'lessons'>, lessonId: string): Lesson | undefined {
  return catalog.lessons.find((lesson) => lesson.id === lessonId);
}

export function getCourseLessons(catalog: Pick<Catalog, 'lessons'>, courseId: string): Lesson[] {
  return catalog.lessons.filter((lesson) => lesson.courseId === courseId);
}

export function getBeadLessons(catalog: Pick<Catalog, 'lessons'>, beadKey: BeadKey): Lesson[] {
  return catalog.lessons.filter((lesson) => lesson.beadKey === beadKey);
}

export function findNextLesson(catalog: Pick<Catalog, 'lessons'>, lessonId: string): Lesson | undefined {
  const index = catalog.lessons.findIndex((lesson) => lesson.id === lessonId);
  return index === -1 ? undefined : catalog.lessons[index + 1];
}
