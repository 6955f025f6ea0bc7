import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { isDeletion, type QueuedItem, type QueuedMemory } from '@/offline/queuedItems';
import type { Tint } from '@/ui/tints';

import type { MemoryRecord } from './queries';

/** An entry from the server or from the queue. Its text may be sealed. */
export interface Memory extends MemoryRecord {
  tint: Tint;
  queuedItem?: QueuedMemory;
}

export const KIND_ICONS = { gratitude: Heart, moment: Sparkles };

const TINTS = ['yellow', 'blue', 'green', 'purple', 'orange'] as const;

function convertQueuedItem(queuedItem: QueuedMemory): Omit<Memory, 'tint'> {
  const { id, memoryKind: kind, date, text, sealedText, photoId } = queuedItem;
  const photo = photoId ? ({ id: photoId, state: 'pending' } as const) : null;
  return { id, kind, date, text, sealedText, photo, photoNote: null, queuedItem };
}

/**
 * Lists queued and stored entries, newest first, without those whose deletion is queued.
 * `storedCount` includes pages not yet loaded.
 */
export function mergeMemories(
  queuedItems: QueuedItem[],
  records: MemoryRecord[],
  storedCount: number,
): { memories: Memory[]; totalCount: number } {
  const storedIds = new Set(records.map(({ id }) => id));
  const deletedIds = new Set(queuedItems.filter(isDeletion).map(({ recordId }) => recordId));
  const queuedMemories = queuedItems
    .flatMap((item) =>
      item.kind === 'memory' && !storedIds.has(item.id) ? convertQueuedItem(item) : [],
    )
    .reverse();
  const entries = [...queuedMemories, ...records].filter(({ id }) => !deletedIds.has(id));
  const totalCount = storedCount - records.length + entries.length;
  // Counted from the oldest entry, so that a new one does not recolour the others.
  const memories = entries.map((memory, index) => ({
    ...memory,
    tint: TINTS[Math.abs(totalCount - 1 - index) % TINTS.length] as Tint,
  }));
  return { memories, totalCount };
}
