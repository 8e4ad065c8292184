import { QueryClient } from '@tanstack/react-query';

/** Offline, a request fails at once instead of pausing, so that the screen can say so. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
