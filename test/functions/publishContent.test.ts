import type { Lesson } from '@domain/catalog';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getServiceUrl } from '../../dev/settings';
import { getObjectSize } from '../../functions/src/media/objectStorage';
import { publishContent, type PublishOptions } from '../../scripts/content/publishContent';
import { readContent } from '../../scripts/content/readContent';
import {
  ContentDirectory,
  LESSON_BODY,
  LONG_VIDEO_PATH,
  SHORT_VIDEO_PATH,
} from '../support/contentDirectory';

/** A project of its own, because the other tests read the seeded catalog. */
const PROJECT_ID = 'demo-publishing';

const app = initializeApp({ projectId: PROJECT_ID }, PROJECT_ID);
const firestore = getFirestore(app);

let directory: ContentDirectory;

beforeEach(async () => {
  directory = new ContentDirectory();
  const url = `${getServiceUrl('firestore')}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  expect(response.ok).toBe(true);
});

afterEach(() => directory.remove());

afterAll(() => deleteApp(app));

async function publishDirectory(onUpload?: PublishOptions['onUpload']) {
  return publishContent(await readContent(directory.path), { firestore, onUpload });
}

async function getLesson(id: string) {
  return (await firestore.doc(`lessons/${id}`).get()).data() as Lesson;
}

async function listTextPaths() {
  return (await firestore.collectionGroup('lessonContents').get()).docs.map((snapshot) => snapshot.ref.path);
}

async function getPublishedVersion() {
  return (await firestore.doc('catalog/current').get()).get('version');
}

/** Appends an MP4 `free` box with random bytes, so that the bucket does not hold the video yet. */
function writeUniqueVideo(lessonId: string) {
  const freeBox = Buffer.concat([Buffer.from([0, 0, 0, 44]), Buffer.from(`free${randomUUID()}`)]);
  directory.write(`videos/${lessonId}.mp4`, Buffer.concat([readFileSync(SHORT_VIDEO_PATH), freeBox]));
}

test('publishes a lesson without its text', async () => {
  const { version } = await publishDirectory();

  expect(await getLesson('trickles')).toEqual({
    id: 'trickles',
    courseId: 'bath',
    order: 1,
    title: 'Title of trickles',
    aim: 'Enjoy it.',
    beadKey: 'face',
    minimumAgeMonths: 6,
    illustration: 'face',
    coverAssetId: null,
    videoAssetId: expect.stringMatching(/^courses\/bath\//),
    videoSizeBytes: readFileSync(SHORT_VIDEO_PATH).length,
    durationSec: 6,
    catalogVersion: version,
  });
});

test('publishes the text under its course', async () => {
  await publishDirectory();

  const snapshot = await firestore.doc('courses/bath/lessonContents/trickles').get();
  expect(snapshot.get('bodyMarkdown')).toBe(LESSON_BODY);
});

test('uploads the video that a lesson names', async () => {
  writeUniqueVideo('trickles');

  await publishDirectory();

  const lesson = await getLesson('trickles');
  expect(await getObjectSize(lesson.videoAssetId)).toBe(lesson.videoSizeBytes);
});

test('uploads only the changed video', async () => {
  await publishDirectory();
  writeUniqueVideo('kicks');
  const onUpload = jest.fn();

  await publishDirectory(onUpload);

  expect(onUpload.mock.calls).toMatchObject([
    [{ asset: { sourcePath: expect.stringContaining('kicks.mp4') }, uploadNumber: 1, uploadCount: 1 }],
  ]);
});

test('publishes nothing when the content is unchanged', async () => {
  await publishDirectory();

  expect(await publishDirectory()).toMatchObject({ isChanged: false, uploadCount: 0 });
});

test('changes the version when only a lesson’s text changes', async () => {
  const { version } = await publishDirectory();
  directory.writeLesson('pool/01-kicks.md', 'kicks', {}, `New text.\n\n${LESSON_BODY}`);

  await publishDirectory();

  expect(await getPublishedVersion()).not.toBe(version);
});

test('writes the manifest and all of 300 lessons in one commit', async () => {
  const content = await readContent(directory.path);
  const lessons = Array.from({ length: 300 }, (_, index) => ({
    ...content.lessons[0],
    id: `lesson-${index}`,
  }));

  await publishContent({ ...content, lessons }, { firestore });

  const queries = [
    firestore.collection('catalog'),
    firestore.collection('lessons'),
    firestore.collectionGroup('lessonContents'),
  ];
  const documents = (await Promise.all(queries.map((query) => query.get()))).flatMap(({ docs }) => docs);
  expect(documents).toHaveLength(601);
  expect(new Set(documents.map((snapshot) => snapshot.updateTime.valueOf())).size).toBe(1);
});

test('keeps a lesson’s id when it is renamed and reordered', async () => {
  await publishDirectory();
  directory.remove('lessons/bath/01-trickles.md');
  directory.addLesson('bath/01-new.md', 'new');
  directory.writeLesson('bath/02-drips.md', 'trickles', { title: 'Drips' });

  await publishDirectory();

  expect(await getLesson('trickles')).toMatchObject({ title: 'Drips', order: 2 });
});

test('deletes a removed lesson and its text', async () => {
  directory.addLesson('bath/02-extra.md', 'extra');
  await publishDirectory();
  directory.remove('lessons/bath/02-extra.md');

  await publishDirectory();

  expect(await getLesson('extra')).toBeUndefined();
  expect(await listTextPaths()).not.toContain('courses/bath/lessonContents/extra');
});

test('leaves no text in the former course of a moved lesson', async () => {
  directory.addLesson('bath/02-extra.md', 'extra');
  await publishDirectory();
  directory.move('lessons/bath/02-extra.md', 'lessons/pool/02-extra.md');

  await publishDirectory();

  expect((await listTextPaths()).filter((path) => path.endsWith('/extra'))).toEqual([
    'courses/pool/lessonContents/extra',
  ]);
});

test('keeps the published video of a lesson without a video file', async () => {
  directory.copy(LONG_VIDEO_PATH, 'videos/kicks.mp4');
  await publishDirectory();
  directory.remove('videos');
  directory.writeLesson('pool/01-kicks.md', 'kicks', { title: 'Big kicks' });

  await publishDirectory();

  expect(await getLesson('kicks')).toMatchObject({ title: 'Big kicks', durationSec: 60 });
});

test('refuses a new lesson without a video', async () => {
  directory.remove('videos/kicks.mp4');

  await expect(publishDirectory()).rejects.toThrow('lessons/pool/01-kicks.md: video:');
  expect(await getPublishedVersion()).toBeUndefined();
});

test('refuses to move a lesson to another course without its video file', async () => {
  directory.addLesson('bath/02-extra.md', 'extra');
  await publishDirectory();
  directory.remove('videos');
  directory.move('lessons/bath/02-extra.md', 'lessons/pool/02-extra.md');

  await expect(publishDirectory()).rejects.toThrow('the published video belongs to course bath');
});

test('keeps the published version when an upload fails', async () => {
  const { version } = await publishDirectory();
  writeUniqueVideo('kicks');

  await expect(publishDirectory(() => directory.remove('videos/kicks.mp4'))).rejects.toThrow('ENOENT');

  expect(await getPublishedVersion()).toBe(version);
});

test('fails when another publish finishes during its uploads', async () => {
  await publishDirectory();
  const otherContent = await readContent(directory.path);
  otherContent.lessons[0].title = 'From the other publish';
  writeUniqueVideo('kicks');
  const content = await readContent(directory.path);
  const assets = content.assets.map((asset) => ({
    ...asset,
    readBytes: () => publishContent(otherContent, { firestore }).then(asset.readBytes),
  }));

  await expect(publishContent({ ...content, assets }, { firestore })).rejects.toThrow('FAILED_PRECONDITION');

  expect((await getLesson('trickles')).title).toBe('From the other publish');
});
