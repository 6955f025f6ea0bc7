import type { Schemas } from '@/api/types';
import { useToday } from '@/auth/session';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';
import { useCurrentTime } from '@/services/useCurrentTime';

import { buildChoreItems, type ChoreItem } from './choreItems';

export function useChoreItems(agenda: Schemas['ChoreAgenda']): ChoreItem[] {
  const queuedCompletions = useOfflineQueue().items.filter((item) => item.kind === 'completion');
  return buildChoreItems(agenda, queuedCompletions, useToday(), useCurrentTime());
}
