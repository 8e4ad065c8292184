import { useSession } from '@/services/session';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { resolveMediaUri } from '../resolveMediaUri';

/** Well within the lifetime of a signed URL, so that a reused one still lasts a whole clip. */
const URL_REUSE_DURATION_MS = 5 * 60_000;

export interface MediaUriState {
  /** Undefined while loading and after an error. */
  uri: string | undefined;
  isError: boolean;
  /** Call it when the image or the player cannot load `uri`. */
  reportLoadError: () => void;
  retry: () => void;
}

/** Tries again by itself after an error, on reconnect and on foreground. A URI that works never changes. */
export function useMediaUri(mediaId: string): MediaUriState {
  const session = useSession();
  const queryClient = useQueryClient();
  const [loadFailedAt, setLoadFailedAt] = useState<number | null>(null);

  const urlOptions = queryOptions({
    queryKey: ['media', session.userId, mediaId, 'url'],
    queryFn: () => session.services.mediaStore.getUrl(mediaId),
    staleTime: URL_REUSE_DURATION_MS,
  });

  const hasFailed = (state: { status: string; dataUpdatedAt: number }): boolean =>
    state.status === 'error' || state.dataUpdatedAt === loadFailedAt;

  const query = useQuery({
    queryKey: ['media', session.userId, mediaId, 'uri'],
    queryFn: () => resolveMediaUri(session, mediaId, () => queryClient.fetchQuery(urlOptions)),
    // A URL expires and a file may be deleted, so the result is dropped with its last observer.
    gcTime: 0,
    staleTime: 0,
    refetchOnMount: ({ state }) => hasFailed(state),
    refetchOnReconnect: ({ state }) => hasFailed(state),
    refetchOnWindowFocus: ({ state }) => hasFailed(state),
  });
  const isFailed = hasFailed(query);

  return {
    uri: isFailed ? undefined : query.data,
    isError: isFailed && !query.isFetching,
    reportLoadError() {
      queryClient.removeQueries({ queryKey: urlOptions.queryKey });
      setLoadFailedAt(query.dataUpdatedAt);
    },
    retry: () => void query.refetch(),
  };
}
