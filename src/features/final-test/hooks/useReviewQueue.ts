import {
  PENDING_STATUSES,
  type AssessTestRequest,
  type AttemptReference,
  type TestSubmission,
} from '@domain/finalTest';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useIsStaff } from '@/features/profile';
import type { QuerySpec } from '@/services/backend/backend';
import { getPagedQueryKey, usePagedQuery, type PagedQuery } from '@/services/backend/usePagedQuery';
import { useServices } from '@/services/services';
import { SUBMISSIONS_PATH } from '../collections';

const PAGE_SIZE = 20;
/** A pass renders and stores the diploma, possibly on a cold instance. */
const ASSESSMENT_TIMEOUT_MS = 60_000;

const QUEUE_SPEC: QuerySpec = { path: SUBMISSIONS_PATH, where: [['status', 'in', [...PENDING_STATUSES]]] };
const QUEUE_KEY = getPagedQueryKey(SUBMISSIONS_PATH);

export function useReviewQueue(): PagedQuery<TestSubmission> {
  return usePagedQuery({ ...QUEUE_SPEC, orderBy: ['submittedAt', 'asc'], pageSize: PAGE_SIZE });
}

/** Returns 0 for a parent, and until the count has loaded. */
export function useReviewQueueCount(): number {
  const { backend } = useServices();
  const { data = 0 } = useQuery({
    queryKey: [...QUEUE_KEY, 'count'],
    queryFn: () => backend.countQuery(QUEUE_SPEC),
    enabled: useIsStaff(),
  });
  return data;
}

/** Returns a function that reloads the queue and its count. */
export function useRefreshReviewQueue(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUEUE_KEY });
}

export function getAttemptReference({ userId, childId, attemptId }: TestSubmission): AttemptReference {
  return { userId, childId, attemptId };
}

/** The queue reloads after a refusal too, since that means that another reviewer was first. */
function useQueueMutation<Request extends object>(
  functionName: string,
): UseMutationResult<void, Error, Request> {
  const { backend } = useServices();
  const refreshQueue = useRefreshReviewQueue();
  return useMutation({
    mutationFn: (request: Request) =>
      backend.callFunction(functionName, request, { timeoutMs: ASSESSMENT_TIMEOUT_MS }),
    onSettled: () => void refreshQueue(),
  });
}

export function useStartReview(): UseMutationResult<void, Error, AttemptReference> {
  return useQueueMutation('startTestReview');
}

export function useAssessTest(): UseMutationResult<void, Error, AssessTestRequest> {
  return useQueueMutation('assessTest');
}
