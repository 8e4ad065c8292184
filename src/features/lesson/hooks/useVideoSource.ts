import type { Lesson } from '@domain/catalog';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getOfflineVideoUri } from '@/features/downloads';
import { BackendError, isConnectionError } from '@/services/backend/BackendError';
import { isOnline } from '@/services/network/connectivity';
import { useSession, type Session } from '@/services/session';

/** A player that fails more often than this within the window is not given another URL. */
const MAX_RENEWAL_COUNT = 2;
const RENEWAL_WINDOW_MS = 120_000;

export type VideoFailure = 'locked' | 'needsConnection' | 'unplayable';

export interface VideoSource {
  uri: string | undefined;
  /** Changes with every load, also when the URI stays the same. */
  loadCount: number;
  failure: VideoFailure | null;
  /** Loads the video again, as an expired URL requires. */
  handlePlayerError: () => void;
  retry: () => void;
}

async function resolveVideoUri(session: Session, lesson: Lesson): Promise<string> {
  const offlineUri = await getOfflineVideoUri(session, lesson);
  if (offlineUri) return offlineUri;
  if (!isOnline()) throw new BackendError('unavailable', `Lesson ${lesson.id} is not downloaded`);
  return session.services.mediaStore.getUrl(lesson.videoAssetId);
}

function classifyError(error: unknown): VideoFailure {
  if (error instanceof BackendError && error.code === 'permission-denied') return 'locked';
  return isConnectionError(error) ? 'needsConnection' : 'unplayable';
}

export function useVideoSource(lesson: Lesson): VideoSource {
  const session = useSession();
  const [load, setLoad] = useState({ count: 0, errorTimes: [] as number[] });
  const hasExhaustedRenewals = load.errorTimes.length > MAX_RENEWAL_COUNT;
  const { data, error } = useQuery({
    queryKey: ['lessonVideo', lesson.videoAssetId, load.count],
    queryFn: () => resolveVideoUri(session, lesson),
    enabled: !hasExhaustedRenewals,
    // A new URL would restart the player, so only a failure or a new visit fetches one.
    staleTime: Infinity,
    gcTime: 0,
  });
  const requestFailure = error && classifyError(error);

  function handlePlayerError(): void {
    const now = Date.now();
    const recentErrorTimes = load.errorTimes.filter((time) => now - time < RENEWAL_WINDOW_MS);
    setLoad({ count: load.count + 1, errorTimes: [...recentErrorTimes, now] });
  }

  return {
    uri: data,
    loadCount: load.count,
    failure: hasExhaustedRenewals ? 'unplayable' : requestFailure,
    handlePlayerError,
    retry: () => setLoad({ count: load.count + 1, errorTimes: [] }),
  };
}
