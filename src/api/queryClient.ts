import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';
import type { Topic } from './types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[]; persist?: boolean };
  }
}

const STALE_TIME_MILLISECONDS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MILLISECONDS,
        // Persisted queries must outlive their screens, or they would drop out of the stored cache.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // A write fails at once when offline. Only the offline queue defers writes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the queries that depend on any of `topics`. Every query depends on "family". */
export async function invalidateTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  const filters: Parameters<QueryClient['cancelQueries']>[0] = {
    predicate: ({ meta }) =>
      topics.some((topic) => topic === 'family' || meta?.topics.includes(topic)),
  };
  // A first load that is still in flight may predate the change, and invalidation would reuse it.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
