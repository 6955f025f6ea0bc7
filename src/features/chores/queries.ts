import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation, useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';

const AGENDA_KEY = ['chores', 'agenda'];

export function useChores() {
  return useApiQuery({ key: ['chores'], topics: ['chores', 'family'], persist: true }, (api) =>
    api.GET('/chores'),
  );
}

export function useCreateChore() {
  return useApiMutation((api, body: Schemas['NewChoreRequest']) => api.POST('/chores', { body }));
}

export function useUpdateChore() {
  return useApiMutation((api, { id, ...body }: Schemas['NewChoreRequest']) =>
    api.PUT('/chores/{chore_id}', { params: { path: { chore_id: id } }, body }),
  );
}

export function useArchiveChore() {
  return useApiMutation((api, choreId: string) =>
    api.DELETE('/chores/{chore_id}', { params: { path: { chore_id: choreId } } }),
  );
}

export function useChoreAgenda() {
  return useApiQuery({ key: AGENDA_KEY, topics: ['chores', 'family'] }, (api) =>
    api.GET('/agenda'),
  );
}

/** Hands Child Home's copy of the agenda to Chore Detail, which then opens at once and offline. */
export function useSeedChoreAgenda() {
  const queryClient = useQueryClient();
  return (agenda: Schemas['ChoreAgenda']) => queryClient.setQueryData(AGENDA_KEY, agenda);
}

export function useWithdrawCompletion() {
  return useApiMutation((api, completionId: string) =>
    api.DELETE('/completions/{completion_id}', {
      params: { path: { completion_id: completionId } },
    }),
  );
}

export function useMarkableOccurrences(childId: string) {
  return useApiQuery({ key: ['chores', 'occurrences', childId], topics: ['chores'] }, (api) =>
    api.GET('/children/{child_id}/occurrences', { params: { path: { child_id: childId } } }),
  );
}

export function useMarkChoreDone(childId: string) {
  return useApiMutation((api, body: Schemas['MarkDoneRequest']) =>
    api.POST('/children/{child_id}/completions', { params: { path: { child_id: childId } }, body }),
  );
}

export function useAwardBonus(childId: string) {
  return useApiMutation((api, body: Schemas['BonusRequest']) =>
    api.POST('/children/{child_id}/bonuses', { params: { path: { child_id: childId } }, body }),
  );
}
