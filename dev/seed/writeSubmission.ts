import type { Child } from '@domain/children';
import { getSubmissionId, type TestClip, type TestSubmission } from '@domain/finalTest';
import { buildUploadMediaId, getThumbnailMediaId } from '@domain/media';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getSubmissionRef } from '../../functions/src/final-test/documents';
import { putObject } from '../../functions/src/media/objectStorage';
import { loadCatalog } from '../../functions/src/shared/loadCatalog';

const CLIP_PATH = 'dev/sample-media/clips/floating-6s.mp4';
const CLIP_DURATION_SEC = 6;
const THUMBNAIL_NAMES = ['bubbles', 'pool', 'floating', 'sea', 'gliding'];

type SubmittingChild = Pick<Child, 'id' | 'userId' | 'name' | 'birthDate'>;

/** Stores a sample clip and its thumbnail for every exercise of the catalog. */
export async function uploadSampleClips(child: SubmittingChild): Promise<TestClip[]> {
  const [{ exercises }, video] = await Promise.all([loadCatalog(), readFile(CLIP_PATH)]);
  const target = { purpose: 'finalTest', userId: child.userId, childId: child.id } as const;
  return Promise.all(
    exercises.map(async (exercise, index): Promise<TestClip> => {
      const mediaId = buildUploadMediaId(target, randomUUID(), 'video');
      const thumbnail = await readFile(
        `dev/sample-media/photos/${THUMBNAIL_NAMES[index % THUMBNAIL_NAMES.length]}.jpg`,
      );
      await putObject(mediaId, video, 'video/mp4');
      await putObject(getThumbnailMediaId(mediaId), thumbnail, 'image/jpeg');
      return { exerciseKey: exercise.key, media: { mediaId, kind: 'video', durationSec: CLIP_DURATION_SEC } };
    }),
  );
}

/** Writes the attempt that submitTest would have written. */
export async function writeSubmission(
  child: SubmittingChild,
  overrides: Partial<TestSubmission> = {},
): Promise<TestSubmission> {
  const submission: TestSubmission = {
    id: getSubmissionId(child.userId, child.id),
    userId: child.userId,
    childId: child.id,
    attemptId: randomUUID(),
    status: 'submitted',
    diplomaName: child.name,
    childBirthDate: child.birthDate,
    timeZone: 'Europe/Amsterdam',
    clips: overrides.clips ?? (await uploadSampleClips(child)),
    submittedAt: Date.now(),
    previousFeedback: null,
    feedback: null,
    reviewerName: null,
    assessedAt: null,
    certificateId: null,
    ...overrides,
  };
  await getSubmissionRef(child.userId, child.id).set(submission);
  return submission;
}
