import { THREADS_PATH, type CoachThread, type ThreadStatus } from '@domain/coaching';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { QuerySpec } from '@/services/backend/backend';
import { getPagedQueryKey, usePagedQuery, type PagedQuery } from '@/services/backend/usePagedQuery';
import { useSession } from '@/services/session';
import { listenToQuery } from '@/services/store';

const INBOX_PAGE_SIZE = 20;
const LATEST_THREAD_QUERY: QuerySpec = { path: THREADS_PATH, orderBy: [['updatedAt', 'desc']], limit: 1 };

/** Every change makes its thread the latest one, so listening to one document keeps all pages live. */
function useRefreshOnThreadChange(): void {
  const session = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    let isFirstSnapshot = true;
    return listenToQuery(session, LATEST_THREAD_QUERY, () => {
      // The first snapshot reports no change, so it lets the initial fetch finish.
      const options = { cancelRefetch: !isFirstSnapshot };
      isFirstSnapshot = false;
      void queryClient.invalidateQueries({ queryKey: getPagedQueryKey(THREADS_PATH) }, options);
    });
  }, [session, queryClient]);
}

/** Open threads come longest-waiting first, and the others newest first. */
export function useInbox(status: ThreadStatus): PagedQuery<CoachThread> {
  useRefreshOnThreadChange();
  return usePagedQuery<CoachThread>({
    path: THREADS_PATH,
    where: [['status', '==', status]],
    orderBy: ['statusChangedAt', status === 'open' ? 'asc' : 'desc'],
    pageSize: INBOX_PAGE_SIZE,
  });
}

/** For staff only. Undefined until the server has answered. */
export function useWaitingThreadCount(): number | undefined {
  const { backend } = useSession().services;
  return useQuery({
    queryKey: [...getPagedQueryKey(THREADS_PATH), 'waitingCount'],
    queryFn: () => backend.countQuery({ path: THREADS_PATH, where: [['status', '==', 'open']] }),
  }).data;
}
