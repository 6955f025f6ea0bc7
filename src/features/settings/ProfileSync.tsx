import { useEffect } from 'react';

import { useProfileStore } from '@/auth/profileHooks';
import { useSession } from '@/auth/session';

/** Copies edited names, avatars and the country to the profiles that the lock screens show. */
export function ProfileSync() {
  const store = useProfileStore();
  const { family, parents } = useSession();
  const { children, country } = family;

  useEffect(() => {
    for (const { id, name, avatar } of children) {
      const profile = store.findProfile(id);
      if (profile?.role !== 'child') continue;
      if (profile.name !== name || profile.avatar !== avatar || profile.country !== country)
        void store.updateProfile(profile, { name, avatar, country });
    }
    for (const { id, displayName } of parents) {
      const profile = store.findProfile(id);
      if (profile && profile.name !== displayName)
        void store.updateProfile(profile, { name: displayName });
    }
  }, [store, children, country, parents]);

  return null;
}
