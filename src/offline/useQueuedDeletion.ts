import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useToday } from '@/auth/session';

import { useOfflineQueue } from './OfflineQueueProvider';
import type { DeletionContent } from './queuedItems';

/**
 * Deletes a stored or queued record through the queue. The server may hold even a queued record, if
 * the response to its creation was lost.
 */
export function useQueuedDeletion(kind: DeletionContent['kind'], onSuccess: () => void) {
  const { enqueueItem, discardItem } = useOfflineQueue();
  const date = useToday();
  return useMutation({
    async mutationFn(recordId: string) {
      await enqueueItem({ kind, id: randomUUID(), recordId, date });
      await discardItem(recordId);
    },
    onSuccess,
  });
}
