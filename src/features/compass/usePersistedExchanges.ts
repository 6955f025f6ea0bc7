import { useEffect, useState } from 'react';

import { useProfile } from '@/auth/profileHooks';
import type { ChildProfile } from '@/auth/profiles';

import { createOutboxStorage } from './outboxStorage';
import { appendExchanges, type Exchange, needsSending } from './transcript';

/** State whose exchanges survive a restart or a locked profile for as long as they need sending. */
export function usePersistedExchanges() {
  const profile = useProfile() as ChildProfile;
  const [storage] = useState(() => createOutboxStorage(profile));
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void storage.loadExchanges().then((stored) => {
      setExchanges((current) => appendExchanges(stored, current));
      setIsLoaded(true);
    });
  }, [storage]);
  useEffect(() => {
    if (isLoaded) void storage.saveExchanges(exchanges.filter(needsSending));
  }, [storage, isLoaded, exchanges]);

  return [exchanges, setExchanges] as const;
}
