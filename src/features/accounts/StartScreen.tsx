import { useProfiles } from '@/auth/profileHooks';

import { ProfilePicker } from './ProfilePicker';
import { Welcome } from './Welcome';

export function StartScreen() {
  const profiles = useProfiles();
  return profiles.length > 0 ? <ProfilePicker profiles={profiles} /> : <Welcome />;
}
