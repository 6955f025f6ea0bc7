import { useApiMutation, useApiPages, useRecordId } from '@/api/hooks';
import type { Schemas } from '@/api/types';

export type Account = Schemas['Account'];
export type BankSummary = Schemas['BankSummary'];
export type Goal = Schemas['GoalResponse'];
export type Transaction = Schemas['TransactionResponse'];

interface TransactionRequests {
  adjustments: Schemas['AdjustmentRequest'];
  gifts: Schemas['GiftRequest'];
  spends: Schemas['SpendRequest'];
  transfers: Schemas['TransferRequest'];
}

const createChildParams = (childId: string) => ({ path: { child_id: childId } });
const createGoalParams = (goalId: string) => ({ path: { goal_id: goalId } });

/** The summary, and the history pages loaded so far. */
export function useBank(childId: string) {
  const query = useApiPages(
    { key: ['bank', childId], topics: ['bank'], persist: true },
    (api, cursor) =>
      api.GET('/children/{child_id}/bank', {
        params: { ...createChildParams(childId), query: { cursor } },
      }),
  );
  const pages = query.data?.pages ?? [];
  const summary = pages[0]?.summary;
  const transactions = pages.flatMap((page) => page.items);
  return { ...query, data: summary ? { ...summary, transactions } : undefined };
}

export function useRecordTransaction<Resource extends keyof TransactionRequests>(
  childId: string,
  resource: Resource,
) {
  const path: `/children/{child_id}/${keyof TransactionRequests}` = `/children/{child_id}/${resource}`;
  return useApiMutation((api, body: TransactionRequests[Resource]) =>
    api.POST(path, { params: createChildParams(childId), body }),
  );
}

/** Updates the goal `goalId`, or creates a goal if it is undefined. */
export function useSaveGoal(childId: string, goalId: string | undefined) {
  const id = useRecordId();
  return useApiMutation((api, { kind, ...fields }: Omit<Schemas['NewGoalRequest'], 'id'>) =>
    goalId
      ? api.PUT('/goals/{goal_id}', { params: createGoalParams(goalId), body: fields })
      : api.POST('/children/{child_id}/goals', {
          params: createChildParams(childId),
          body: { id, kind, ...fields },
        }),
  );
}

export function useMoveGoal() {
  return useApiMutation((api, { goalId, index }: { goalId: string; index: number }) =>
    api.PUT('/goals/{goal_id}/position', { params: createGoalParams(goalId), body: { index } }),
  );
}

export function useDeleteGoal() {
  return useApiMutation((api, goalId: string) =>
    api.DELETE('/goals/{goal_id}', { params: createGoalParams(goalId) }),
  );
}

export function usePurchaseGoal(goalId: string) {
  return useApiMutation((api, body: Schemas['GoalPurchaseRequest']) =>
    api.POST('/goals/{goal_id}/purchase', { params: createGoalParams(goalId), body }),
  );
}
