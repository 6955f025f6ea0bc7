import { ProfilePicker } from './ProfilePicker';
import { Welcome } from './Welcome';

import { useProfiles } from '@/auth/profileHooks';

export function StartScreen() {
  const profiles = useProfiles();
  return profiles.length > 0 ? <ProfilePicker profiles={profiles} /> : <Welcome />;
}
