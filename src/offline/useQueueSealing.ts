import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useFamilyCipher } from '@/auth/familyCipher';

import { hasPlaintext } from './queuedItems';
import type { QueueStore } from './queueStore';

/** Seals the text that was queued before Private Mode began, as soon as the key is present. */
export function useQueueSealing(store: QueueStore): void {
  const cipher = useFamilyCipher();
  const item = useStore(store.state, ({ items }) => items.find(hasPlaintext));
  useEffect(() => {
    const sealedFields = item && cipher.isPrivateMode && cipher.encodeText(item.id, item.text);
    if (sealedFields) void store.updateItem(item.id, sealedFields);
  }, [store, cipher, item]);
}
