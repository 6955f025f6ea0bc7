import { useApiMutation, useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';

import type { IsoMonth } from './calendarMonths';

/** Without `month`, the response has the current month's days and is stored on the device. */
export function useStreakDetails(childId: string, month?: IsoMonth) {
  return useApiQuery(
    { key: ['streak', childId, month], topics: ['streaks'], persist: !month },
    (api) =>
      api.GET('/children/{child_id}/streak', {
        params: { path: { child_id: childId }, query: { month } },
      }),
  );
}

export function useCreatePause(childId: string, onSuccess: () => void) {
  return useApiMutation(
    (api, body: Schemas['StreakPauseRequest']) =>
      api.POST('/children/{child_id}/streak-pauses', {
        params: { path: { child_id: childId } },
        body,
      }),
    onSuccess,
  );
}

export function useEndPause(childId: string, onSuccess: () => void) {
  return useApiMutation(
    (api, pauseId: string) =>
      api.DELETE('/children/{child_id}/streak-pauses/{streak_pause_id}', {
        params: { path: { child_id: childId, streak_pause_id: pauseId } },
      }),
    onSuccess,
  );
}
