import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { playChoreDone } from '@/features/celebrations/choreDoneStore';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';

import type { ChoreItem } from './choreItems';

/** Stores a completion in the offline queue, which sends it, with its photo, as soon as it can. */
export function useSubmitCompletion({ chore: { id: choreId, title }, date }: ChoreItem) {
  const { enqueueItem } = useOfflineQueue();
  return useMutation({
    mutationFn: (photoUri: string | null) =>
      enqueueItem({ kind: 'completion', id: randomUUID(), choreId, title, date, photoUri }),
    onSuccess: () => playChoreDone(title),
  });
}
