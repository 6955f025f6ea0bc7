import { useState } from 'react';

import { useProfileStore } from '@/auth/profileHooks';
import type { Profile } from '@/auth/profiles';

/** The profile as it was when the screen opened, so that the screen can outlive its removal. */
export function useOpenedProfile<Role extends Profile['role']>(profileId: string, role: Role) {
  const store = useProfileStore();
  const [profile] = useState(() => store.findProfile(profileId));
  if (profile?.role !== role) throw new Error(`this device has no ${role} profile ${profileId}`);
  return profile as Extract<Profile, { role: Role }>;
}
