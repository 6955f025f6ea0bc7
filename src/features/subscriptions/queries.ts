import { useMutation, useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import { ApiError } from '@/api/errors';
import { useApiQuery } from '@/api/hooks';
import { useFamily } from '@/auth/session';
import { useServices } from '@/services/appServices';
import type { StorePurchase } from '@/services/billing';

function throwStoreError(error: unknown): never {
  throw new ApiError('store_unavailable', `store request failed: ${String(error)}`);
}

export function useSubscription() {
  return useApiQuery({ key: ['subscription'], topics: ['family'], persist: true }, (api) =>
    api.GET('/subscription'),
  );
}

export function usePlans() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: async () => {
      const plans = await billing.listPlans().catch(throwStoreError);
      return plans.length > 0 ? plans : throwStoreError('no product is on sale');
    },
  });
}

/** The returned function has the server verify each purchase, and finishes those it accepts. */
function useSubmitPurchases() {
  const { api } = useConnection();
  const { store } = useServices().billing;
  return (purchases: StorePurchase[]) =>
    Promise.all(
      purchases.map(async ({ reference, finishPurchase }) => {
        await unwrapResponse(api.POST('/subscription/purchases', { body: { store, reference } }));
        await finishPurchase().catch(throwStoreError);
      }),
    );
}

export function usePurchaseSubscription() {
  const { billing } = useServices();
  const family = useFamily();
  const submitPurchases = useSubmitPurchases();
  return useMutation({
    mutationFn: async (productId: string) => {
      const outcome = await billing
        .purchaseSubscription(productId, family.id)
        .catch(throwStoreError);
      if (typeof outcome === 'string') return outcome;
      await submitPurchases([outcome]);
      return 'purchased';
    },
  });
}

export function useRestorePurchases() {
  const { billing } = useServices();
  const submitPurchases = useSubmitPurchases();
  return useMutation({
    mutationFn: async () => {
      const purchases = await billing.restorePurchases().catch(throwStoreError);
      await submitPurchases(purchases);
      return purchases.length;
    },
  });
}

export function useSyncPurchases() {
  const { billing } = useServices();
  const submitPurchases = useSubmitPurchases();
  return useMutation({ mutationFn: async () => submitPurchases(await billing.getStatus()) });
}

export function useOpenManagementPage() {
  const { billing } = useServices();
  const syncPurchases = useSyncPurchases();
  return useMutation({
    mutationFn: (productId: string) => billing.openManagementPage(productId).catch(throwStoreError),
    onSuccess: () => syncPurchases.mutate(),
  });
}
