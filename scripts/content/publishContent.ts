import type { Lesson } from '@domain/catalog';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { getObjectSize, putObject } from '../../functions/src/media/objectStorage';
import { buildRelease, type Release } from './buildRelease';
import type { Asset, Content } from './types';

export interface UploadProgress {
  asset: Asset;
  /** Counts from 1. */
  uploadNumber: number;
  uploadCount: number;
}

export interface PublishOptions {
  firestore: Firestore;
  /** Called before each upload. */
  onUpload?: (progress: UploadProgress) => void;
}

export interface PublishResult {
  version: string;
  isChanged: boolean;
  uploadCount: number;
  removedLessonIds: string[];
}

async function uploadMissingAssets(assets: Asset[], onUpload: PublishOptions['onUpload']): Promise<number> {
  const missingAssets: Asset[] = [];
  for (const asset of new Map(assets.map((entry) => [entry.mediaId, entry])).values()) {
    if ((await getObjectSize(asset.mediaId)) !== asset.sizeBytes) missingAssets.push(asset);
  }
  for (const [index, asset] of missingAssets.entries()) {
    onUpload?.({ asset, uploadNumber: index + 1, uploadCount: missingAssets.length });
    await putObject(asset.mediaId, await asset.readBytes(), asset.contentType);
  }
  return missingAssets.length;
}

function getLessonContentRef(firestore: Firestore, lesson: Lesson): DocumentReference {
  return firestore.doc(`courses/${lesson.courseId}/lessonContents/${lesson.id}`);
}

/** One batch, which fails as a whole if another publish has replaced `manifestSnapshot` since it was read. */
async function commitRelease(
  firestore: Firestore,
  release: Release,
  manifestSnapshot: DocumentSnapshot,
  publishedLessons: Lesson[],
): Promise<void> {
  const batch = firestore.batch();
  const lessonsById = new Map(release.lessons.map(({ lesson }) => [lesson.id, lesson]));

  for (const published of publishedLessons) {
    const lesson = lessonsById.get(published.id);
    if (!lesson) batch.delete(firestore.doc(`lessons/${published.id}`));
    if (lesson?.courseId !== published.courseId) batch.delete(getLessonContentRef(firestore, published));
  }
  for (const { lesson, bodyMarkdown } of release.lessons) {
    batch.set(firestore.doc(`lessons/${lesson.id}`), lesson);
    batch.set(getLessonContentRef(firestore, lesson), { id: lesson.id, bodyMarkdown });
  }

  const { ref, updateTime } = manifestSnapshot;
  if (updateTime) batch.update(ref, { ...release.manifest }, { lastUpdateTime: updateTime });
  else batch.create(ref, release.manifest);
  await batch.commit();
}

/** Uploads first and switches the catalog last, so that no published document names a missing object. */
export async function publishContent(content: Content, options: PublishOptions): Promise<PublishResult> {
  const { firestore, onUpload } = options;
  const manifestSnapshot = await firestore.doc('catalog/current').get();
  const lessonSnapshots = await firestore.collection('lessons').get();
  const publishedLessons = lessonSnapshots.docs.map((snapshot) => snapshot.data() as Lesson);

  const release = buildRelease(content, publishedLessons);
  const { version } = release.manifest;
  const uploadCount = await uploadMissingAssets(content.assets, onUpload);
  const isChanged = manifestSnapshot.get('version') !== version;
  if (isChanged) await commitRelease(firestore, release, manifestSnapshot, publishedLessons);

  const lessonIds = new Set(content.lessons.map((lesson) => lesson.id));
  const removedLessonIds = publishedLessons.map((lesson) => lesson.id).filter((id) => !lessonIds.has(id));
  return { version, isChanged, uploadCount, removedLessonIds };
}
