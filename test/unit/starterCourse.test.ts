import { sumSizeBytes } from '@domain/downloads';
import { parseLessonBody } from '@domain/lessonBody';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { CONTENT_DIRECTORY, SAMPLE_VIDEO_DIRECTORY } from '../../dev/sample-media/paths';
import { findWarnings } from '../../scripts/content/describeContent';
import { readContent } from '../../scripts/content/readContent';
import type { Content } from '../../scripts/content/types';

let content: Content;

beforeAll(async () => {
  content = await readContent(CONTENT_DIRECTORY, { videoDirectory: SAMPLE_VIDEO_DIRECTORY });
});

test('every bead can be earned', () => {
  expect(findWarnings(content)).toEqual([]);
});

test('every lesson says what to do if it goes wrong', () => {
  const incompleteLessons = content.lessons.filter(
    (lesson) => !parseLessonBody(lesson.bodyMarkdown).troubleshooting,
  );

  expect(incompleteLessons.map((lesson) => lesson.id)).toEqual([]);
});

test('every lesson has a video for the dev seed', () => {
  expect(content.lessons.filter((lesson) => !lesson.video).map((lesson) => lesson.id)).toEqual([]);
});

test('the sample videos take at most 20 MB', () => {
  const sampleVideos = content.assets.filter((asset) => asset.sourcePath.startsWith(SAMPLE_VIDEO_DIRECTORY));

  expect(sumSizeBytes(sampleVideos)).toBeLessThanOrEqual(20_000_000);
});

test('a dry run succeeds without any setting', async () => {
  const commandArguments = ['--import', 'tsx', 'scripts/publishContent.ts', '--dry-run'];

  const { stdout } = await promisify(execFile)(process.execPath, commandArguments, {
    env: { PATH: process.env.PATH },
  });

  expect(stdout).toContain('Dry run: nothing was published.');
});
