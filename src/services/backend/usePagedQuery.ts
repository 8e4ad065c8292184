import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../services';
import type { QueryOrder, QuerySpec, StoredDocument } from './backend';

export interface PagedQuery<Document> {
  data: Document[] | undefined;
  isError: boolean;
  isRefetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  refetch: () => Promise<unknown>;
  fetchNextPage: () => void;
}

export type PagedQuerySpec = Pick<QuerySpec, 'path' | 'where'> & { orderBy: QueryOrder; pageSize: number };

/** Invalidating this key refreshes every paged query on the collection at `path`. */
export function getPagedQueryKey(path: string): string[] {
  return ['paged', path];
}

/** Reads a collection from the server page by page, for lists that are not kept on the device. */
export function usePagedQuery<Document extends StoredDocument>(spec: PagedQuerySpec): PagedQuery<Document> {
  const { backend } = useServices();
  const { path, where, orderBy, pageSize } = spec;
  const [orderField, direction] = orderBy;

  const query = useInfiniteQuery({
    queryKey: [...getPagedQueryKey(path), spec],
    initialPageParam: undefined as unknown[] | undefined,
    // The id breaks ties, so that documents with equal values are neither skipped nor repeated.
    queryFn: ({ pageParam }) =>
      backend.fetchQuery<Document>({
        path,
        where,
        orderBy: [orderBy, ['id', direction]],
        startAfter: pageParam,
        limit: pageSize,
      }),
    getNextPageParam: (page) => {
      const lastDocument = page[pageSize - 1];
      return lastDocument && [lastDocument[orderField as keyof Document], lastDocument.id];
    },
    select: ({ pages }) => pages.flat(),
  });

  return {
    data: query.data,
    isError: query.isError,
    isRefetching: query.isRefetching,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    refetch: query.refetch,
    fetchNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
