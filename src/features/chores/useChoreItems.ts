import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';
import { useCurrentTime, useToday } from '@/auth/session';
import { playCelebration } from '@/features/celebrations/localCelebrations';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';

import { buildChoreItems, type ChoreItem } from './choreItems';

export function useChoreItems(agenda: Schemas['ChoreAgenda']): ChoreItem[] {
  const queuedCompletions = useOfflineQueue().items.filter((item) => item.kind === 'completion');
  return buildChoreItems(agenda, queuedCompletions, useToday(), useCurrentTime());
}

/** Stores a completion in the offline queue, which sends it, with its photo, as soon as it can. */
export function useSubmitCompletion({ chore: { id: choreId, title }, date }: ChoreItem) {
  const { enqueueItem } = useOfflineQueue();
  return useMutation({
    networkMode: 'always',
    mutationFn: (photoUri: string | null) =>
      enqueueItem({ kind: 'completion', id: randomUUID(), choreId, title, date, photoUri }),
    onSuccess: () => playCelebration({ kind: 'choreDone', title }),
  });
}
