import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useProfile } from '@/auth/profileHooks';
import { useServices } from '@/services/appServices';
import { useRequiredContext } from '@/services/useRequiredContext';

import type { NewItem, QueuedItem, QueueFields } from './queuedItems';
import { QueueStore } from './queueStore';
import { useQueueSealing } from './useQueueSealing';
import { useQueueSync } from './useQueueSync';

export interface OfflineQueue {
  /** Oldest first. An item can briefly be here and in the server's data, under the same id. */
  items: QueuedItem[];
  /** Why the item that is being sent failed. It will be retried. */
  syncError: unknown;
  /** Resolves once the item is stored on the device. It is sent as soon as possible. */
  enqueueItem(item: NewItem): Promise<void>;
  discardItem(itemId: string): Promise<void>;
  /** Sends a refused item again, optionally with another date or without its photo. */
  retryItem(
    itemId: string,
    changes?: { date?: QueueFields['date']; photoId?: null },
  ): Promise<void>;
}

const OfflineQueueContext = createContext<OfflineQueue | null>(null);

/** Holds and syncs the queue of the open profile. */
export function OfflineQueueProvider({ children }: { children: ReactNode }) {
  const { id: profileId } = useProfile();
  const { photoFiles } = useServices();
  const [store] = useState(() => new QueueStore(profileId, photoFiles));
  const { items } = useStore(store.state);
  const syncError = useQueueSync(store);
  useQueueSealing(store);
  useEffect(() => void store.loadItems(), [store]);

  const queue = useMemo<OfflineQueue>(
    () => ({
      items,
      syncError,
      enqueueItem: (item) => store.addItem(item),
      discardItem: (itemId) => store.removeItem(itemId),
      retryItem: (itemId, changes) => store.updateItem(itemId, { ...changes, refusal: null }),
    }),
    [store, items, syncError],
  );
  return <OfflineQueueContext value={queue}>{children}</OfflineQueueContext>;
}

export function useOfflineQueue(): OfflineQueue {
  return useRequiredContext(OfflineQueueContext, 'OfflineQueueContext');
}
