import { useState } from 'react';

import { useIsOnline } from '@/api/network';

import type { Memory } from './memory';
import { usePickRandomMemory } from './queries';

/** The entry that is open, chosen by a tap or at random. `memories` are the loaded entries. */
export function useMemorySelection(memories: Memory[], hasUnloadedPages: boolean) {
  const isOnline = useIsOnline();
  const pickMutation = usePickRandomMemory();
  const [selection, setSelection] = useState<{ memory: Memory; isRandom: boolean } | null>(null);

  async function pickRandomMemory(): Promise<void> {
    const openId = selection?.memory.id;
    const record =
      hasUnloadedPages && isOnline
        ? await pickMutation.mutateAsync(openId).catch(() => null)
        : null;
    const candidates = memories.filter(({ id }) => id !== openId);
    const memory: Memory | undefined = record
      ? { ...record, tint: 'yellow' }
      : candidates[Math.floor(Math.random() * candidates.length)];
    if (memory) setSelection({ memory, isRandom: true });
  }

  return {
    // The list's copy follows changes, such as a photo's approval.
    selectedMemory: memories.find(({ id }) => id === selection?.memory.id) ?? selection?.memory,
    isRandom: selection?.isRandom ?? false,
    isPicking: pickMutation.isPending,
    pickRandomMemory: () => void pickRandomMemory(),
    selectMemory: (memory: Memory) => setSelection({ memory, isRandom: false }),
    clearSelection: () => setSelection(null),
  };
}
