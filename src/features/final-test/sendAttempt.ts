import {
  getSubmissionId,
  type SubmitTestRequest,
  type TestClip,
  type TestSubmission,
} from '@domain/finalTest';
import { getDeviceTimeZone } from '@domain/timeZones';
import { create } from 'zustand';
import { uploadMedia } from '@/features/media';
import { createId } from '@/services/ids';
import { useSession, type Session } from '@/services/session';
import { readSubmission } from './drafts';
import { storeSubmissions } from './sync';

type Attempt = Pick<SubmitTestRequest, 'childId' | 'diplomaName' | 'clips'>;

/** Maps a submission id to the uploaded percentage. It is global because an upload outlasts the screen. */
const useUploadStore = create<Record<string, number | null>>(() => ({}));

/** Returns null unless the child's attempt is being sent. */
export function useUploadPercent(childId: string): number | null {
  const { userId } = useSession();
  return useUploadStore((percentages) => percentages[getSubmissionId(userId, childId)] ?? null);
}

async function uploadClips(
  session: Session,
  clips: TestClip[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (const [index, clip] of clips.entries()) {
    await uploadMedia(session, clip.media, (fraction) => onProgress((index + fraction) / clips.length));
  }
}

/** Uploads the new clips and submits the attempt. After a failure the draft is unchanged. */
export async function sendAttempt(session: Session, attempt: Attempt): Promise<void> {
  const { childId, clips } = attempt;
  const submittedMediaIds = readSubmission(session, childId)?.clips.map((clip) => clip.media.mediaId) ?? [];
  const newClips = clips.filter((clip) => !submittedMediaIds.includes(clip.media.mediaId));

  function setPercent(percent: number | null): void {
    useUploadStore.setState({ [getSubmissionId(session.userId, childId)]: percent });
  }

  setPercent(0);
  try {
    await uploadClips(session, newClips, (fraction) => setPercent(Math.round(fraction * 100)));
    const request: SubmitTestRequest = { ...attempt, attemptId: createId(), timeZone: getDeviceTimeZone() };
    const submission = await session.services.backend.callFunction<TestSubmission>('submitTest', request);
    // If the listener delivered this attempt first, its copy is at least as new as the response.
    if (readSubmission(session, childId)?.attemptId !== submission.attemptId) {
      storeSubmissions(session, [submission], { isPartial: true });
    }
  } finally {
    setPercent(null);
  }
}
