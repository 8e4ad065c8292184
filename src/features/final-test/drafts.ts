import { findClip, getSubmissionId, type TestClip, type TestSubmission } from '@domain/finalTest';
import { deleteLocalMedia } from '@/features/media';
import type { Session } from '@/services/session';
import { draftsCollection, submissionsCollection } from './collections';

export function readSubmission({ store, userId }: Session, childId: string): TestSubmission | null {
  return store.get(submissionsCollection, getSubmissionId(userId, childId));
}

function readAttemptId(session: Session, childId: string): string | null {
  return readSubmission(session, childId)?.attemptId ?? null;
}

/** Adds the clip to the child's draft, and deletes the file of the clip that it replaces. */
export function saveDraftClip(session: Session, childId: string, clip: TestClip): void {
  const clips = session.store.get(draftsCollection, childId)?.clips ?? [];
  const replacedClip = findClip(clips, clip.exerciseKey);
  session.store.put(draftsCollection, {
    id: childId,
    baseAttemptId: readAttemptId(session, childId),
    clips: [...clips.filter((otherClip) => otherClip !== replacedClip), clip],
  });
  if (replacedClip) void deleteLocalMedia(session, replacedClip.media.mediaId);
}

/** Deletes each draft, with its files, once this or another device has submitted a newer attempt. */
export function deleteObsoleteDrafts(session: Session): void {
  for (const draft of session.store.list(draftsCollection)) {
    if (draft.baseAttemptId === readAttemptId(session, draft.id)) continue;
    session.store.remove(draftsCollection, draft.id);
    draft.clips.forEach((clip) => void deleteLocalMedia(session, clip.media.mediaId));
  }
}
