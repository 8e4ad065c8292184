import { parseLessonBody, SECTION_HEADINGS } from '@domain/lessonBody';
import matter from 'gray-matter';
import { marked } from 'marked';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { readCover, readVideo } from './assets';
import { ContentError, ProblemCollector, type ContentProblem } from './ContentError';
import { frontMatterSchema, type FrontMatter } from './schemas';
import { parseYaml, readTextFile, validateData } from './sourceFiles';
import type { Asset, SourceLesson } from './types';

const LESSONS_DIRECTORY = 'lessons';
const DEFAULT_ILLUSTRATION = 'pool';
const MAX_BODY_LENGTH = 20_000;
/** Markdown reads such a line as text, which would join its section to the previous one. */
const MALFORMED_HEADING_PATTERN = /^#{2,}[^#\t ]/;
const CONTROL_CHARACTER_PATTERN = /(?!\t)\p{Control}/u;
const FRONT_MATTER_PATTERN = /^---\n(.*\n)*?---(\n|$)/;
/** Hidden files, editors' backups and the files that Windows adds to a directory. */
const IGNORED_NAME_PATTERN = /^[.~]|~$|^(thumbs\.db|desktop\.ini)$/i;

export interface ContentDirectories {
  directory: string;
  /** Searched in this order. */
  videoDirectories: string[];
}

interface LessonLocation {
  file: string;
  courseId: string;
  order: number;
}

const fileNameCollator = new Intl.Collator('en', { numeric: true });

async function listEntryNames(directory: string): Promise<string[]> {
  const names = existsSync(directory) ? await readdir(directory) : [];
  return names.filter((name) => !IGNORED_NAME_PATTERN.test(name)).sort(fileNameCollator.compare);
}

async function findLessonFiles(
  directory: string,
  courseIds: string[],
  problems: ProblemCollector,
): Promise<LessonLocation[]> {
  for (const name of await listEntryNames(path.join(directory, LESSONS_DIRECTORY))) {
    if (courseIds.includes(name)) continue;
    const message = `is not the directory of a course in courses.yaml (${courseIds.join(', ')})`;
    problems.add({ file: `${LESSONS_DIRECTORY}/${name}`, message });
  }

  const locations: LessonLocation[] = [];
  for (const courseId of courseIds) {
    const courseDirectory = `${LESSONS_DIRECTORY}/${courseId}`;
    const names = await listEntryNames(path.join(directory, courseDirectory));
    if (names.length === 0) problems.add({ file: courseDirectory, message: 'needs at least one lesson' });
    names.forEach((name, index) => {
      const file = `${courseDirectory}/${name}`;
      if (/\.md$/i.test(name)) locations.push({ file, courseId, order: index + 1 });
      else problems.add({ file, message: 'is not a lesson: the name must end in .md' });
    });
  }
  return locations;
}

function splitLessonFile(file: string, text: string): { data: unknown; bodyMarkdown: string } {
  const lessonText = text.trimStart().replace(/^---[ \t]+$/gm, '---');
  if (!FRONT_MATTER_PATTERN.test(lessonText)) {
    const message = 'the file must start with its fields between two lines of ---';
    throw new ContentError([{ file, field: 'front matter', message }]);
  }
  const { data, content } = matter(lessonText, {
    engines: { yaml: (frontMatter) => parseYaml(file, frontMatter) ?? {} },
  });
  return { data, bodyMarkdown: `${content.trim()}\n` };
}

function findBodyProblems(file: string, bodyMarkdown: string): ContentProblem[] {
  const { steps, safetyNote } = parseLessonBody(bodyMarkdown);
  const problems: ContentProblem[] = [];
  const addProblem = (field: string, message: string): void => {
    problems.push({ file, field, message });
  };

  if (steps.length === 0) addProblem(`## ${SECTION_HEADINGS.steps}`, 'needs a numbered list of steps');
  steps.forEach((step, index) => {
    if (step.title) return;
    addProblem(`step ${index + 1}`, 'must start with a bold title, as in "1. **Sit down.** Text"');
  });
  if (!safetyNote) addProblem(`## ${SECTION_HEADINGS.safetyNote}`, 'needs a safety note');
  if (bodyMarkdown.length > MAX_BODY_LENGTH) {
    addProblem('body', `must have at most ${MAX_BODY_LENGTH} characters, found ${bodyMarkdown.length}`);
  }
  for (const line of bodyMarkdown.split('\n')) {
    if (MALFORMED_HEADING_PATTERN.test(line)) addProblem('body', `a heading needs a space after its # signs: ${line}`);
    if (CONTROL_CHARACTER_PATTERN.test(line)) addProblem('body', `remove the control character in ${JSON.stringify(line)}`);
  }
  void marked.walkTokens(marked.lexer(bodyMarkdown), (token) => {
    if (token.type !== 'image' && token.type !== 'html') return;
    addProblem('body', `the app shows no images or HTML in a lesson, found ${token.raw.trim()}`);
  });
  return problems;
}

/** Without a `video` field, `<id>.mp4` is used if it exists. A missing named file is reported on reading. */
function findVideoPath(videoDirectories: string[], { id, video }: FrontMatter): string | undefined {
  const paths = videoDirectories.map((directory) => path.resolve(directory, video ?? `${id}.mp4`));
  return paths.find((videoPath) => existsSync(videoPath)) ?? (video ? paths[0] : undefined);
}

async function readLesson(
  { directory, videoDirectories }: ContentDirectories,
  location: LessonLocation,
  problems: ProblemCollector,
): Promise<{ lesson: SourceLesson; assets: Asset[] }> {
  const { file, courseId } = location;
  const { data, bodyMarkdown } = splitLessonFile(file, await readTextFile(directory, file));
  problems.add(...findBodyProblems(file, bodyMarkdown));
  const fields = validateData(file, frontMatterSchema, data);

  const videoPath = findVideoPath(videoDirectories, fields);
  const video = videoPath
    ? await problems.capture(readVideo({ file, field: 'video' }, videoPath, courseId))
    : null;
  const cover = fields.cover
    ? await problems.capture(readCover({ file, field: 'cover' }, path.resolve(directory, 'covers', fields.cover)))
    : null;

  const lesson: SourceLesson = {
    ...location,
    id: fields.id,
    title: fields.title,
    aim: fields.aim,
    beadKey: fields.bead ?? null,
    minimumAgeMonths: fields.minimumAgeMonths,
    illustration: fields.illustration ?? fields.bead ?? DEFAULT_ILLUSTRATION,
    coverAssetId: cover?.mediaId ?? null,
    bodyMarkdown,
    video: video && {
      videoAssetId: video.asset.mediaId,
      videoSizeBytes: video.asset.sizeBytes,
      durationSec: video.durationSec,
    },
  };
  return { lesson, assets: [...(video ? [video.asset] : []), ...(cover ? [cover] : [])] };
}

/** Reads `lessons/<courseId>/*.md`. The file names give the order within a course. */
export async function readLessons(
  directories: ContentDirectories,
  courseIds: string[],
): Promise<{ lessons: SourceLesson[]; assets: Asset[] }> {
  const problems = new ProblemCollector();
  const lessons: SourceLesson[] = [];
  const assets: Asset[] = [];

  for (const location of await findLessonFiles(directories.directory, courseIds, problems)) {
    const result = await problems.capture(readLesson(directories, location, problems));
    if (!result) continue;
    const duplicate = lessons.find((lesson) => lesson.id === result.lesson.id);
    if (duplicate) {
      const message = `"${duplicate.id}" is already used by ${duplicate.file}`;
      problems.add({ file: location.file, field: 'id', message });
    }
    lessons.push(result.lesson);
    assets.push(...result.assets);
  }

  problems.throwIfAny();
  return { lessons, assets };
}
