import type { ContributionKey } from '@domain/community';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getRefusalReason } from '@/services/backend/BackendError';
import { useServices } from '@/services/services';
import { showErrorToast } from '@/services/toast';
import { useRefreshPost } from './useCommunityQueries';

type FunctionName = 'createComment' | 'deleteContribution' | 'moderateContribution' | 'reportContribution';

/** Calls a function that changes a post or comment, and stays pending until the lists show the change. */
export function useContributionMutation<Request extends ContributionKey, Result = void>(
  functionName: FunctionName,
  onSuccess?: (request: Request) => void,
): UseMutationResult<Result, Error, Request> {
  const { t } = useTranslation();
  const { backend } = useServices();
  const refreshPost = useRefreshPost();

  return useMutation({
    mutationFn: (request: Request) => backend.callFunction<Result>(functionName, request),
    onSuccess: async (_result, request) => {
      onSuccess?.(request);
      await refreshPost(request.postId);
    },
    onError: (error, request) => {
      showErrorToast(error, { contributionUnavailable: t('community.unavailable') });
      if (getRefusalReason(error) === 'contributionUnavailable') void refreshPost(request.postId);
    },
  });
}
