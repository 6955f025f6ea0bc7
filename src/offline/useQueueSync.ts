import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useIsSocketConnected } from '@/api/connection';
import { hasErrorCode } from '@/api/errors';
import { useIsInForeground, useIsOnline } from '@/api/network';
import { invalidateTopics } from '@/api/queryClient';
import type { Topic } from '@/api/types';
import { useFamilyCipher } from '@/auth/familyCipher';

import { hasPlaintext, isDeletion, type QueuedItem } from './queuedItems';
import type { QueueStore } from './queueStore';
import { isRefusal, sendItem } from './sendItem';
import { useUploadClient } from './uploads';

const MAX_RETRY_DELAY_MILLISECONDS = 60_000;
const CHANGED_TOPICS: Record<QueuedItem['kind'], Topic[]> = {
  completion: ['chores', 'streaks'],
  completionDeletion: ['chores', 'streaks'],
  memory: ['memories', 'streaks', 'celebrations'],
  memoryDeletion: ['memories'],
};

/**
 * Sends the oldest item that can be sent, and retries it with backoff until it is accepted or
 * refused. Returns the error of the latest attempt that will be retried, or null.
 */
export function useQueueSync(store: QueueStore): unknown {
  const api = useUploadClient();
  const queryClient = useQueryClient();
  const { isPrivateMode } = useFamilyCipher();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const isSocketConnected = useIsSocketConnected();
  const [failure, setFailure] = useState<{ item: QueuedItem; error: unknown } | null>(null);
  const startedRequests = useRef<Promise<void>>(Promise.resolve());
  const nextItem = useStore(store.state, ({ items }) =>
    items.find((item) => item.refusal === null && !(isPrivateMode && hasPlaintext(item))),
  );

  useEffect(() => {
    if (!nextItem || !isOnline || !isInForeground) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function syncItem(item: QueuedItem): Promise<void> {
      // A deletion must not overtake the request that creates its record.
      if (isDeletion(item)) await startedRequests.current;
      const request = sendItem(api, store, item);
      startedRequests.current = Promise.allSettled([startedRequests.current, request]).then(
        () => {},
      );
      try {
        await request;
      } catch (error) {
        if (!isRefusal(error)) throw error;
        const refusal = { code: error.code, details: error.details };
        // The profile may have been removed meanwhile, and must not gain a storage key.
        if (!isCancelled) await store.updateItem(item.id, { refusal });
        return;
      }
      // Screens show the item until the server's record has replaced it.
      await invalidateTopics(queryClient, CHANGED_TOPICS[item.kind]);
      await store.removeItem(item.id);
    }

    function startAttempt(item: QueuedItem, retryDelayMilliseconds: number): void {
      syncItem(item).catch((error: unknown) => {
        if (isCancelled) return;
        setFailure({ item, error });
        if (hasErrorCode(error, 'plaintext_refused'))
          void invalidateTopics(queryClient, ['family']);
        const nextDelay = Math.min(retryDelayMilliseconds * 2, MAX_RETRY_DELAY_MILLISECONDS);
        retryTimer = setTimeout(() => startAttempt(item, nextDelay), retryDelayMilliseconds);
      });
    }

    startAttempt(nextItem, 1000);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
    // A socket that reconnects shows that the server is back, which ends the backoff.
  }, [api, store, queryClient, nextItem, isOnline, isInForeground, isSocketConnected]);

  return failure?.item === nextItem ? (failure?.error ?? null) : null;
}
