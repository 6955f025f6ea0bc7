import { useApiMutation, useApiPages, useApiQuery } from '@/api/hooks';

export function useApprovalQueue() {
  return useApiQuery(
    { key: ['approvals'], topics: ['approvals', 'family'], persist: true },
    (api) => api.GET('/approvals'),
  );
}

export function useRecentDecisions() {
  return useApiPages(
    { key: ['approvals', 'decisions'], topics: ['approvals', 'payday', 'family'] },
    (api, cursor) => api.GET('/decisions', { params: { query: { cursor } } }),
  );
}

export function useDecideCompletion(completionId: string, decision: 'approve' | 'reject') {
  return useApiMutation((api, note: string | undefined) =>
    api.POST(`/completions/{completion_id}/${decision}`, {
      params: { path: { completion_id: completionId } },
      body: { note },
    }),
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
