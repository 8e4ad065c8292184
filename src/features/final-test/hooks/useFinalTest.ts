import type { Exercise } from '@domain/catalog';
import {
  findMissingExercises,
  getSubmissionId,
  getTestStatus,
  selectExerciseClips,
  type TestClip,
  type TestStatus,
  type TestSubmission,
} from '@domain/finalTest';
import { useCatalog } from '@/features/catalog';
import { useSession } from '@/services/session';
import { useDocument, useIsSynced, useSyncedQuery, type QueryState } from '@/services/store';
import { draftsCollection, submissionsCollection } from '../collections';

export interface FinalTest {
  status: TestStatus;
  submission: TestSubmission | null;
  exercises: Exercise[];
  /** The draft's clips, completed with those of the latest attempt. */
  clips: TestClip[];
  missingExercises: Exercise[];
}

export function useFinalTestQuery(childId: string): QueryState<FinalTest> {
  const { userId } = useSession();
  const { exercises } = useCatalog();
  const isSynced = useIsSynced(submissionsCollection.name);
  const submission = useDocument(submissionsCollection, getSubmissionId(userId, childId));
  const draftClips = useDocument(draftsCollection, childId)?.clips ?? [];

  const status = getTestStatus(submission, draftClips.length > 0);
  const clips = selectExerciseClips(exercises, [...draftClips, ...(submission?.clips ?? [])]);
  const missingExercises = findMissingExercises(exercises, clips);
  return useSyncedQuery(isSynced ? { status, submission, exercises, clips, missingExercises } : undefined);
}
