import { getBeadOrder } from '@domain/beads';
import type { CatalogFile, Course, Stage, Stamp } from '@domain/catalog';
import type { MediaScope } from '@domain/media';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type * as z from 'zod';
import { readPdf } from './assets';
import { ContentError, ProblemCollector } from './ContentError';
import { readLessons } from './readLessons';
import * as schemas from './schemas';
import { formatField, readYamlList } from './sourceFiles';
import type { Asset, Content } from './types';

export interface ReadContentOptions {
  /** Searched for lesson videos before `videos` inside the content directory. */
  videoDirectory?: string;
}

/** Returns the courses in route order: by stage, then as listed. */
async function readRoute(directory: string): Promise<{ stages: Stage[]; courses: Course[] }> {
  const problems = new ProblemCollector();
  const stages = (await problems.capture(readYamlList(directory, 'stages.yaml', schemas.stagesSchema))) ?? [];
  const courses = (await problems.capture(readYamlList(directory, 'courses.yaml', schemas.coursesSchema))) ?? [];
  problems.throwIfAny();

  courses.forEach((course, index) => {
    if (stages.some((stage) => stage.id === course.stage)) return;
    const message = `"${course.stage}" is not an id in stages.yaml`;
    problems.add({ file: 'courses.yaml', field: formatField([index, 'stage']), message });
  });
  stages.forEach((stage, index) => {
    if (courses.some((course) => course.stage === stage.id)) return;
    const message = `no course in courses.yaml has the stage "${stage.id}"`;
    problems.add({ file: 'stages.yaml', field: formatField([index, 'id']), message });
  });
  problems.throwIfAny();

  return {
    stages: stages.map((stage, index) => ({ ...stage, order: index + 1 })),
    courses: stages
      .flatMap((stage) => courses.filter((course) => course.stage === stage.id))
      .map(({ id, stage, title, price }, index) => ({
        id,
        stageId: stage,
        order: index + 1,
        title,
        price: price ?? null,
      })),
  };
}

function toStamp(entry: schemas.StampEntry): Stamp {
  const stamp = { id: entry.id, title: entry.title, rule: entry.rule };
  switch (entry.rule) {
    case 'beadEarned':
      return { ...stamp, threshold: getBeadOrder(entry.bead) };
    case 'adventuresCount':
      return { ...stamp, threshold: entry.count };
    case 'testPassed':
      return { ...stamp, threshold: 1 };
  }
}

async function readFiles(
  directory: string,
  entries: schemas.FileEntry[],
  courseIds: string[],
): Promise<{ files: CatalogFile[]; assets: Asset[] }> {
  const problems = new ProblemCollector();
  const files: CatalogFile[] = [];
  const assets: Asset[] = [];

  for (const [index, { course, file, ...fields }] of entries.entries()) {
    if (course && !courseIds.includes(course)) {
      const message = `"${course}" is not an id in courses.yaml`;
      problems.add({ file: 'files.yaml', field: formatField([index, 'course']), message });
    }
    const scope: MediaScope = course ? { purpose: 'course', courseId: course } : { purpose: 'members' };
    const reference = { file: 'files.yaml', field: formatField([index, 'file']) };
    const asset = await problems.capture(readPdf(reference, path.resolve(directory, 'files', file), scope));
    if (!asset) continue;
    files.push({ ...fields, courseId: course ?? null, mediaId: asset.mediaId, sizeBytes: asset.sizeBytes });
    assets.push(asset);
  }

  problems.throwIfAny();
  return { files, assets };
}

function assertDirectoryExists(directory: string | undefined): void {
  if (directory === undefined || existsSync(directory)) return;
  throw new ContentError([{ file: directory, message: 'the directory does not exist' }]);
}

/** Validates a content directory without any network access. Throws a ContentError with every problem. */
export async function readContent(directory: string, options: ReadContentOptions = {}): Promise<Content> {
  assertDirectoryExists(directory);
  assertDirectoryExists(options.videoDirectory);
  const videoDirectories = [options.videoDirectory, path.join(directory, 'videos')].filter((entry) => entry !== undefined);

  // The lessons and files refer to the courses, so they are checked only once the route is valid.
  const { stages, courses } = await readRoute(directory);
  const courseIds = courses.map((course) => course.id);

  const problems = new ProblemCollector();
  const readList = async <Entry>(file: string, schema: z.ZodType<Entry[]>): Promise<Entry[]> =>
    (await problems.capture(readYamlList(directory, file, schema))) ?? [];
  const readOptionalList = async <Entry>(file: string, schema: z.ZodType<Entry[]>): Promise<Entry[]> =>
    existsSync(path.join(directory, file)) ? readList(file, schema) : [];

  const stamps = (await readList('stamps.yaml', schemas.stampsSchema)).map(toStamp);
  const exercises = await readList('exercises.yaml', schemas.exercisesSchema);
  const tiers = await readList('tiers.yaml', schemas.tiersSchema);
  const synonyms = (await readOptionalList('synonyms.yaml', schemas.synonymsSchema)).map((words) => ({ words }));
  const fileEntries = await readOptionalList('files.yaml', schemas.filesSchema);
  const fileResult = await problems.capture(readFiles(directory, fileEntries, courseIds));
  const lessonResult = await problems.capture(readLessons({ directory, videoDirectories }, courseIds));
  problems.throwIfAny();

  return {
    manifest: { stages, courses, stamps, exercises, tiers, synonyms, files: fileResult?.files ?? [] },
    lessons: lessonResult?.lessons ?? [],
    assets: [...(lessonResult?.assets ?? []), ...(fileResult?.assets ?? [])],
  };
}
