import type { TestClip, TestSubmission } from '@domain/finalTest';
import type { Collection } from '@/services/store';

export const SUBMISSIONS_PATH = 'testSubmissions';

/** The clips that this device holds for a child's next attempt. */
export interface TestDraft {
  /** The child's id. */
  id: string;
  /** The attempt whose clips these replace, or null before the first. A newer attempt makes the draft obsolete. */
  baseAttemptId: string | null;
  clips: TestClip[];
}

export const submissionsCollection: Collection<TestSubmission> = {
  name: 'testSubmissions',
  getChildId: (submission) => submission.childId,
};

export const draftsCollection: Collection<TestDraft> = {
  name: 'testDrafts',
  getChildId: (draft) => draft.id,
};
