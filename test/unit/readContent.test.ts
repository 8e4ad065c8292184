import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ContentError } from '../../scripts/content/ContentError';
import { findWarnings } from '../../scripts/content/describeContent';
import { readContent } from '../../scripts/content/readContent';
import {
  ContentDirectory,
  LESSON_BODY,
  LONG_VIDEO_PATH,
  SHORT_VIDEO_PATH,
} from '../support/contentDirectory';

const LESSON = 'bath/01-trickles.md';
const LESSON_FILE = `lessons/${LESSON}`;
const FILE_ENTRY = { id: 'book', kind: 'workbook', title: 'Book', description: 'A book.', file: 'book.pdf' };

let directory: ContentDirectory;

beforeEach(() => {
  directory = new ContentDirectory();
});

afterEach(() => directory.remove());

async function readProblems() {
  const error = await readContent(directory.path).catch((reason: unknown) => reason);
  expect(error).toBeInstanceOf(ContentError);
  return (error as ContentError).problems;
}

async function readFirstLesson(videoDirectory?: string) {
  return (await readContent(directory.path, { videoDirectory })).lessons[0];
}

describe('valid content', () => {
  test('orders the lessons of a course by the numbers in their file names', async () => {
    directory.writeLesson('bath/10-last.md', 'last');
    directory.writeLesson('bath/2-second.md', 'second');

    const { lessons } = await readContent(directory.path);

    expect(lessons.map(({ id, order }) => `${order} ${id}`)).toEqual([
      '1 trickles',
      '2 second',
      '3 last',
      '1 kicks',
    ]);
  });

  test('reads the duration and size from the video', async () => {
    const { video } = await readFirstLesson();

    expect(video).toMatchObject({ durationSec: 6, videoSizeBytes: readFileSync(SHORT_VIDEO_PATH).length });
  });

  test('stores a video under its course', async () => {
    expect((await readFirstLesson()).video?.videoAssetId).toMatch(/^courses\/bath\/[0-9a-f]{32}\.mp4$/);
  });

  test('prefers a video in videoDirectory', async () => {
    directory.copy(LONG_VIDEO_PATH, 'exports/trickles.mp4');

    expect((await readFirstLesson(path.join(directory.path, 'exports'))).video?.durationSec).toBe(60);
  });

  test('accepts a lesson without a video file', async () => {
    directory.remove('videos');

    expect((await readFirstLesson()).video).toBeNull();
  });

  test('publishes a cover without its GPS tags', async () => {
    directory.copy('dev/sample-media/photos/geotagged-sideways.jpg', 'covers/own.jpg');
    directory.writeLesson(LESSON, 'trickles', { cover: 'own.jpg' });

    const { lessons, assets } = await readContent(directory.path);

    const cover = assets.find((asset) => asset.mediaId === lessons[0].coverAssetId)!;
    expect((await sharp(await cover.readBytes()).metadata()).exif).toBeUndefined();
  });

  test('stores a file that names a course under that course', async () => {
    directory.copy('content/files/water-games.pdf', 'files/book.pdf');
    directory.writeYaml('files.yaml', [{ ...FILE_ENTRY, course: 'pool' }]);

    const { manifest } = await readContent(directory.path);

    expect(manifest.files[0].mediaId).toMatch(/^courses\/pool\//);
  });

  test('converts the bead of a stamp to its order', async () => {
    expect((await readContent(directory.path)).manifest.stamps[0].threshold).toBe(2);
  });

  test.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['blank lines at the start', (text) => `\n\n${text}`],
    ['spaces after the delimiters', (text) => text.replaceAll('---', '---  ')],
  ])('reads the same lesson from a file with %s', async (_name, change) => {
    const expectedLesson = await readFirstLesson();
    directory.write(LESSON_FILE, change(readFileSync(path.join(directory.path, LESSON_FILE), 'utf8')));

    expect(await readFirstLesson()).toEqual(expectedLesson);
  });

  test.each(['.DS_Store', 'Thumbs.db', '01-trickles.md~'])('ignores the file %s', async (name) => {
    directory.write(`lessons/bath/${name}`, '');

    expect((await readContent(directory.path)).lessons).toHaveLength(2);
  });

  test('warns about a bead without lessons', async () => {
    expect(findWarnings(await readContent(directory.path))).toContainEqual(
      expect.stringContaining('"glide"'),
    );
  });
});

describe('invalid lessons', () => {
  test.each([
    ['title', { title: undefined }],
    ['bead', { bead: 'dive' }],
    ['beed', { beed: 'face' }],
    ['minimumAgeMonths', { minimumAgeMonths: '6 months' }],
    ['id', { id: '../other' }],
    ['video', { video: 'absent.mp4' }],
    ['cover', { cover: 'absent.jpg' }],
  ])('names the file and the field %s', async (field, fields) => {
    directory.writeLesson(LESSON, 'trickles', fields);

    expect(await readProblems()).toMatchObject([{ file: LESSON_FILE, field }]);
  });

  test.each([
    ['## Safety', LESSON_BODY.replace('## Safety', '## Safty')],
    ['## Steps', LESSON_BODY.replace('## Steps', '')],
    ['step 1', LESSON_BODY.replaceAll('**', '')],
    ['body', `${LESSON_BODY}\n##If it goes wrong\n\nPause.`],
    ['body', `Pasted\u0000\n\n${LESSON_BODY}`],
    ['body', `![A hold](hold.jpg)\n\n${LESSON_BODY}`],
  ])('names the file and the part %s of its body', async (field, body) => {
    directory.writeLesson(LESSON, 'trickles', {}, body);

    expect(await readProblems()).toMatchObject([{ file: LESSON_FILE, field }]);
  });

  test('rejects a file without front matter', async () => {
    directory.write(LESSON_FILE, LESSON_BODY);

    expect(await readProblems()).toMatchObject([{ file: LESSON_FILE, field: 'front matter' }]);
  });

  test('names the line of a YAML error', async () => {
    directory.write(LESSON_FILE, `---\nid: trickles\ntitle: Step one: sit\n---\n${LESSON_BODY}`);

    expect(await readProblems()).toMatchObject([
      { file: LESSON_FILE, message: expect.stringContaining('line 3') },
    ]);
  });

  test('rejects text that is not UTF-8', async () => {
    directory.write(LESSON_FILE, Buffer.from('36°C', 'latin1'));

    expect(await readProblems()).toMatchObject([
      { file: LESSON_FILE, message: expect.stringContaining('UTF-8') },
    ]);
  });

  test('names both files that share an id', async () => {
    directory.writeLesson('pool/02-copy.md', 'trickles');

    expect(await readProblems()).toMatchObject([
      { file: 'lessons/pool/02-copy.md', field: 'id', message: expect.stringContaining(LESSON_FILE) },
    ]);
  });

  test.each([
    ['bath/02-new.md.txt', 'lessons/bath/02-new.md.txt'],
    ['sea/01-new.md', 'lessons/sea'],
  ])('does not skip the misplaced lesson %s', async (lesson, file) => {
    directory.writeLesson(lesson, 'new');

    expect(await readProblems()).toMatchObject([{ file }]);
  });

  test.each([
    ['not an MP4 file', Buffer.from('This is only some text.')],
    ['cut short', readFileSync(LONG_VIDEO_PATH).subarray(0, -2000)],
  ])('rejects a video that is %s', async (_name, bytes) => {
    directory.write('videos/trickles.mp4', bytes);

    expect(await readProblems()).toMatchObject([{ file: LESSON_FILE, field: 'video' }]);
  });

  test('reports the problems of several files together', async () => {
    directory.writeLesson(LESSON, 'trickles', { aim: '' });
    directory.writeYaml('tiers.yaml', []);

    expect((await readProblems()).map((problem) => problem.file)).toEqual(['tiers.yaml', LESSON_FILE]);
  });
});

describe('invalid lists', () => {
  const course = { id: 'bath', stage: 'confidence', title: 'Bath' };

  test.each([
    ['entry 2, id', [course, course]],
    ['entry 2, stage', [course, { ...course, id: 'pool', stage: 'absent' }]],
    ['entry 1, price.currency', [{ ...course, price: { amount: 5, currency: '€' } }]],
    ['entry 1, price.amount', [{ ...course, price: { amount: '9,99', currency: 'EUR' } }]],
  ])('names %s of courses.yaml', async (field, courses) => {
    directory.writeYaml('courses.yaml', courses);

    expect(await readProblems()).toMatchObject([{ file: 'courses.yaml', field }]);
  });

  test('rejects a course without lessons', async () => {
    directory.remove('lessons/pool');

    expect(await readProblems()).toMatchObject([{ file: 'lessons/pool' }]);
  });

  test('rejects a PDF that is cut short', async () => {
    directory.write('files/book.pdf', readFileSync('content/files/water-games.pdf').subarray(0, 5000));
    directory.writeYaml('files.yaml', [FILE_ENTRY]);

    expect(await readProblems()).toMatchObject([{ file: 'files.yaml', field: 'entry 1, file' }]);
  });
});
