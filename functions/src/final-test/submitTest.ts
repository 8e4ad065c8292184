import type { Exercise } from '@domain/catalog';
import {
  findMissingExercises,
  getSubmissionId,
  selectExerciseClips,
  submitTestRequestSchema,
  type SubmitTestRequest,
  type TestClip,
  type TestSubmission,
} from '@domain/finalTest';
import { getThumbnailMediaId } from '@domain/media';
import { logger } from 'firebase-functions/logger';
import { deleteObject, OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { requireUploadedMedia } from '../media/requireUploadedMedia';
import { createRefusal, defineMemberCallable } from '../shared/defineCallable';
import { loadCatalog } from '../shared/loadCatalog';
import { requireChild } from '../shared/requireChild';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';
import { getSubmissionRef } from './documents';
import { loadDiplomaModule } from './loadDiplomaModule';

interface StoredAttempt {
  submission: TestSubmission;
  previousClips: TestClip[];
}

async function requireCompleteClips(
  userId: string,
  request: SubmitTestRequest,
  exercises: Exercise[],
): Promise<TestClip[]> {
  const missingKeys = findMissingExercises(exercises, request.clips).map((exercise) => exercise.key);
  if (missingKeys.length > 0) {
    throw createRefusal('failed-precondition', 'clipsMissing', `No clip for ${missingKeys.join(', ')}`);
  }
  const clips = selectExerciseClips(exercises, request.clips);
  const target = { purpose: 'finalTest', userId, childId: request.childId } as const;
  await Promise.all(clips.map((clip) => requireUploadedMedia(clip.media.mediaId, target, 'video')));
  return clips;
}

async function requirePrintableName(diplomaName: string): Promise<void> {
  const { findUnsupportedCharacters } = await loadDiplomaModule();
  const characters = findUnsupportedCharacters(diplomaName);
  if (characters.length > 0) {
    const message = `The diploma font has no glyph for ${characters.join(', ')} in diplomaName`;
    throw createRefusal('invalid-argument', 'nameUnsupported', message);
  }
}

function storeAttempt(attempt: TestSubmission): Promise<StoredAttempt> {
  const ref = getSubmissionRef(attempt.userId, attempt.childId);
  return updateWithPrecondition<TestSubmission, StoredAttempt>(ref, (previous) => {
    if (previous?.attemptId === attempt.attemptId)
      return { result: { submission: previous, previousClips: [] } };
    if (previous && previous.status !== 'needsRetry') {
      throw createRefusal(
        'failed-precondition',
        'alreadySubmitted',
        `${ref.path} has status ${previous.status}`,
      );
    }
    const submission = { ...attempt, previousFeedback: previous?.feedback ?? null };
    return { data: submission, result: { submission, previousClips: previous?.clips ?? [] } };
  });
}

/** A failure is only logged: the attempt is stored, and the objects are still deleted with the child. */
async function deleteReplacedClips({ submission, previousClips }: StoredAttempt): Promise<void> {
  const currentMediaIds = submission.clips.map((clip) => clip.media.mediaId);
  const replacedMediaIds = previousClips
    .map((clip) => clip.media.mediaId)
    .filter((mediaId) => !currentMediaIds.includes(mediaId))
    .flatMap((mediaId) => [mediaId, getThumbnailMediaId(mediaId)]);
  try {
    await Promise.all(replacedMediaIds.map(deleteObject));
  } catch (error) {
    logger.warn(`Deleting the replaced clips of submission ${submission.id} failed`, error);
  }
}

export const submitTest = defineMemberCallable(
  submitTestRequestSchema,
  async (request, { userId }): Promise<TestSubmission> => {
    const [child, catalog] = await Promise.all([requireChild(userId, request.childId), loadCatalog()]);
    const clips = await requireCompleteClips(userId, request, catalog.exercises);
    await requirePrintableName(request.diplomaName);

    const storedAttempt = await storeAttempt({
      ...request,
      id: getSubmissionId(userId, child.id),
      userId,
      clips,
      status: 'submitted',
      childBirthDate: child.birthDate ?? null,
      submittedAt: Date.now(),
      previousFeedback: null,
      feedback: null,
      reviewerName: null,
      assessedAt: null,
      certificateId: null,
    });
    await deleteReplacedClips(storedAttempt);
    return storedAttempt.submission;
  },
  OBJECT_STORAGE_OPTIONS,
);
