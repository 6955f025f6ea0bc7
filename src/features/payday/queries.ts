import { useApiMutation, useApiPages, useApiQuery, useRecordId } from '@/api/hooks';
import type { Schemas } from '@/api/types';

export type PaydayLine = Schemas['PaydayLineResponse'];
export type PaydayRun = Schemas['PaydayRunResponse'];

export function usePaydayPreview() {
  return useApiQuery(
    { key: ['payday', 'preview'], topics: ['payday', 'bank', 'approvals', 'family'] },
    (api) => api.GET('/payday/preview'),
  );
}

export function usePaydayRuns() {
  return useApiPages({ key: ['payday', 'runs'], topics: ['payday', 'family'] }, (api, cursor) =>
    api.GET('/payday/runs', { params: { query: { cursor } } }),
  );
}

export function useRunPayday() {
  const id = useRecordId();
  return useApiMutation((api, fields: Omit<Schemas['RunPaydayRequest'], 'id'>) =>
    api.POST('/payday/runs', { body: { id, ...fields } }),
  );
}

export function usePaydayExtras(childId: string) {
  return useApiQuery({ key: ['payday', 'extras', childId], topics: ['payday', 'bank'] }, (api) =>
    api.GET('/children/{child_id}/payday-extras', { params: { path: { child_id: childId } } }),
  );
}

export function useUpdatePaydayExtras(childId: string) {
  return useApiMutation((api, body: Schemas['PaydayExtrasRequest']) =>
    api.PUT('/children/{child_id}/payday-extras', {
      params: { path: { child_id: childId } },
      body,
    }),
  );
}
