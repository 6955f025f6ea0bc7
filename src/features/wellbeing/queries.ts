import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation, useApiPages, useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';

export type Alert = Schemas['AlertResponse'];
export type Snapshot = Schemas['SnapshotResponse'];

const WELLBEING_KEY = ['wellbeing'];

// None of these is persisted: an excerpt must not outlive its erasure or encryption on the server.

export function useWellbeing() {
  return useApiQuery({ key: WELLBEING_KEY, topics: ['wellbeing'] }, (api) => api.GET('/wellbeing'));
}

/** Until it loads, `data` is the overview's copy, so that the guidance opens at once and offline. */
export function useAlert(alertId: string) {
  const overview = useQueryClient().getQueryData<Schemas['WellbeingResponse']>(WELLBEING_KEY);
  const query = useApiQuery({ key: ['alerts', alertId], topics: ['wellbeing'] }, (api) =>
    api.GET('/alerts/{alert_id}', { params: { path: { alert_id: alertId } } }),
  );
  return { ...query, data: query.data ?? overview?.openAlerts.find(({ id }) => id === alertId) };
}

export function useAlertPages() {
  return useApiPages({ key: ['alerts'], topics: ['wellbeing'] }, (api, cursor) =>
    api.GET('/alerts', { params: { query: { cursor } } }),
  );
}

export function useSnapshots(childId: string) {
  return useApiQuery({ key: ['snapshots', childId], topics: ['wellbeing'] }, (api) =>
    api.GET('/children/{child_id}/snapshots', { params: { path: { child_id: childId } } }),
  );
}

export function useMarkAlertHandled(alertId: string) {
  return useApiMutation((api) =>
    api.POST('/alerts/{alert_id}/handle', { params: { path: { alert_id: alertId } } }),
  );
}
