import { useEffect } from 'react';

import { useIsInForeground, useIsOnline } from '@/api/network';

import { useSyncPurchases } from './queries';

/**
 * Submits the store account's purchases whenever the app opens or reconnects. That picks up an
 * interrupted or late payment, and a cancellation made in the store. A failure waits for next time.
 */
export function PurchaseSync() {
  const { mutate: syncPurchases } = useSyncPurchases();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isInForeground && isOnline) syncPurchases();
  }, [isInForeground, isOnline, syncPurchases]);
  return null;
}
