import { excludeBlockedAuthors, type Contribution, type Post, type PostComment } from '@domain/community';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { BackendError } from '@/services/backend/BackendError';
import {
  getPagedQueryKey,
  usePagedQuery,
  type PagedQuery,
  type PagedQuerySpec,
} from '@/services/backend/usePagedQuery';
import { useServices } from '@/services/services';
import { useDocuments } from '@/services/store';
import { blockedMembersCollection } from '../blockedMembers';

const POSTS_PATH = 'posts';
const FEED_PAGE_SIZE = 15;
const COMMENTS_PAGE_SIZE = 50;
const MODERATION_QUEUE_KEY = ['moderationQueue'];

function getCommentsPath(postId: string): string {
  return `${POSTS_PATH}/${postId}/comments`;
}

function getPostQueryKey(postId: string): string[] {
  return ['post', postId];
}

function useVisibleContributions<Item extends Contribution>(spec: PagedQuerySpec): PagedQuery<Item> {
  const query = usePagedQuery<Item>({ ...spec, where: [['hidden', '==', false]] });
  const blockedMembers = useDocuments(blockedMembersCollection);
  return { ...query, data: query.data && excludeBlockedAuthors(query.data, blockedMembers) };
}

export function useFeed(): PagedQuery<Post> {
  return useVisibleContributions({
    path: POSTS_PATH,
    orderBy: ['createdAt', 'desc'],
    pageSize: FEED_PAGE_SIZE,
  });
}

export function useComments(postId: string): PagedQuery<PostComment> {
  return useVisibleContributions({
    path: getCommentsPath(postId),
    orderBy: ['createdAt', 'asc'],
    pageSize: COMMENTS_PAGE_SIZE,
  });
}

/** `data` is null for a post that is hidden or deleted. */
export function usePost(postId: string): UseQueryResult<Post | null> {
  const { backend } = useServices();

  async function fetchPost(): Promise<Post | null> {
    try {
      const post = await backend.fetchDocument<Post>(`${POSTS_PATH}/${postId}`);
      return post?.hidden ? null : post;
    } catch (error) {
      // The rules give a member the same refusal for both.
      if (error instanceof BackendError && error.code === 'permission-denied') return null;
      throw error;
    }
  }

  return useQuery({ queryKey: getPostQueryKey(postId), queryFn: fetchPost });
}

export function useModerationQueue(): UseQueryResult<(Post | PostComment)[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: MODERATION_QUEUE_KEY,
    queryFn: () => backend.callFunction<(Post | PostComment)[]>('listModerationQueue', {}),
  });
}

/** Returns a function that reloads everything in which a change to a post or its comments shows. */
export function useRefreshPost(): (postId: string) => Promise<unknown> {
  const queryClient = useQueryClient();
  return (postId) => {
    const queryKeys = [
      getPagedQueryKey(POSTS_PATH),
      getPagedQueryKey(getCommentsPath(postId)),
      getPostQueryKey(postId),
      MODERATION_QUEUE_KEY,
    ];
    return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  };
}
