import { useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';

export type InsightsWeek = Schemas['InsightsWeek'];

export function useInsights(childId: string) {
  return useApiQuery({ key: ['insights', childId], topics: ['bank', 'chores'] }, (api) =>
    api.GET('/children/{child_id}/insights', { params: { path: { child_id: childId } } }),
  );
}
