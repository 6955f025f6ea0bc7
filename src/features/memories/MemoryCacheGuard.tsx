import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useFamilyCipher } from '@/auth/familyCipher';

import { getMemoriesKey } from './queries';

/** Removes the other mode's cached entries, whether or not the Memory Jar has been opened. */
export function MemoryCacheGuard() {
  const queryClient = useQueryClient();
  const { isPrivateMode, isLocked } = useFamilyCipher();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (isRestoring) return;
    queryClient.removeQueries({ queryKey: getMemoriesKey(!isPrivateMode) });
    // Plaintext rows that arrived while the key was missing were cached without their text.
    if (isPrivateMode && !isLocked)
      void queryClient.invalidateQueries({ queryKey: getMemoriesKey(true) });
  }, [queryClient, isPrivateMode, isLocked, isRestoring]);
  return null;
}
