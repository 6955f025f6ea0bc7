import { useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';

export function useChildHome() {
  return useApiQuery(
    { key: ['childHome'], topics: ['bank', 'chores', 'payday', 'streaks'], persist: true },
    (api) => api.GET('/home/child'),
  );
}

export function useParentHome() {
  return useApiQuery(
    {
      key: ['parentHome'],
      topics: ['approvals', 'bank', 'chores', 'devices', 'payday', 'streaks', 'wellbeing'],
      persist: true,
    },
    (api) => api.GET('/home/parent'),
  );
}

export function sumApprovalCounts(counts: Schemas['ApprovalCounts']): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

export function useParentBadgeCounts() {
  const { data } = useParentHome();
  return {
    approvalCount: data && sumApprovalCounts(data.approvals),
    alertCount: data?.alerts.totalCount,
  };
}
