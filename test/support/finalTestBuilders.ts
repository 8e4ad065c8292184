import type { TestClip, TestSubmission } from '@domain/finalTest';

export function buildClip(exerciseKey: string, fileName = exerciseKey): TestClip {
  const mediaId = `users/parent/children/mila/finalTest/${fileName}.mp4`;
  return { exerciseKey, media: { mediaId, kind: 'video', durationSec: 18 } };
}

export function buildSubmission(overrides: Partial<TestSubmission> = {}): TestSubmission {
  return {
    id: 'parent.mila',
    userId: 'parent',
    childId: 'mila',
    attemptId: 'attempt-1',
    status: 'submitted',
    diplomaName: 'Mila',
    childBirthDate: null,
    timeZone: 'Europe/Amsterdam',
    clips: [],
    submittedAt: Date.UTC(2027, 0, 8),
    previousFeedback: null,
    feedback: null,
    reviewerName: null,
    assessedAt: null,
    certificateId: null,
    ...overrides,
  };
}
