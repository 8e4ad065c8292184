import type { DownloadSource } from '@domain/downloads';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession, type Session } from '@/services/session';
import { DownloadError } from '../DownloadError';
import { getDownloadQueue } from '../DownloadQueue';
import { getSavedUri } from '../savedFiles';

async function resolveDocumentUri(session: Session, source: DownloadSource): Promise<string> {
  const savedUri = await getSavedUri(session, source);
  if (savedUri) return savedUri;
  await getDownloadQueue(session).enqueue(source);
  const uri = await getSavedUri(session, source);
  if (!uri) throw new DownloadError('interrupted');
  return uri;
}

/** Downloads the document first when the device has no copy. A failure is retried on reconnect. */
export function useDocumentUri(source: DownloadSource): UseQueryResult<string> {
  const session = useSession();
  return useQuery({
    queryKey: ['documentUri', source.id],
    queryFn: () => resolveDocumentUri(session, source),
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
}
