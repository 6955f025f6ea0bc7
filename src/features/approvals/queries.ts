import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation, useApiPages, useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';

const QUEUE_KEY = ['approvals'];

export function useApprovalQueue() {
  return useApiQuery({ key: QUEUE_KEY, topics: ['approvals', 'family'], persist: true }, (api) =>
    api.GET('/approvals'),
  );
}

export function useRecentDecisions() {
  return useApiPages(
    { key: ['approvals', 'decisions'], topics: ['approvals', 'payday', 'family'] },
    (api, cursor) => api.GET('/decisions', { params: { query: { cursor } } }),
  );
}

/** Removes the completion from the cached queue on success, without waiting for the refetch. */
export function useDecideCompletion(completionId: string, decision: 'approve' | 'reject') {
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, note: string | undefined) =>
      api.POST(`/completions/{completion_id}/${decision}`, {
        params: { path: { completion_id: completionId } },
        body: { note },
      }),
    () =>
      queryClient.setQueryData<Schemas['ApprovalQueueResponse']>(
        QUEUE_KEY,
        (queue) =>
          queue && {
            ...queue,
            completions: queue.completions.filter(({ id }) => id !== completionId),
          },
      ),
  );
}

export function useApproveCompletions() {
  return useApiMutation((api, completionIds: string[]) =>
    api.POST('/completions/approve', { body: { completionIds } }),
  );
}

export function useUndoDecision() {
  return useApiMutation((api, completionId: string) =>
    api.POST('/completions/{completion_id}/undo', {
      params: { path: { completion_id: completionId } },
    }),
  );
}
