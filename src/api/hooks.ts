import { type QueryKey, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { type ApiCall, type ApiClient, unwrapResponse } from './client';
import { useConnection } from './connection';
import type { Topic } from './types';

interface QueryDefinition {
  key: QueryKey;
  /** The query refetches when the server reports a change to one of these. */
  topics: Topic[];
  /** Stores the data on the device, so that the screen opens at once and offline. */
  persist?: boolean;
  enabled?: boolean;
}

export function useApiQuery<Data>(
  { key, topics, persist, enabled }: QueryDefinition,
  sendRequest: (api: ApiClient) => ApiCall<Data>,
) {
  const { api } = useConnection();
  return useQuery({
    queryKey: key,
    queryFn: () => unwrapResponse(sendRequest(api)),
    meta: { topics, persist },
    enabled,
  });
}

export function useApiPages<Page extends { nextCursor: string | null }>(
  { key, topics, persist, enabled }: QueryDefinition,
  sendRequest: (api: ApiClient, cursor: string | undefined) => ApiCall<Page>,
) {
  const { api } = useConnection();
  return useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => unwrapResponse(sendRequest(api, pageParam ?? undefined)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { topics, persist },
    enabled,
  });
}

/** The response names the topics that the write changed, so callers invalidate nothing. */
export function useApiMutation<Data, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => ApiCall<Data>,
  onSuccess?: (data: Data, variables: Variables) => unknown,
) {
  const { api } = useConnection();
  return useMutation({
    mutationFn: (variables: Variables) => unwrapResponse(sendRequest(api, variables)),
    onSuccess,
  });
}

/** The id of the record that a form creates. It stays the same across retries. */
export function useRecordId(): string {
  const [recordId] = useState(randomUUID);
  return recordId;
}
