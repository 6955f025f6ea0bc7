import { useProfiles } from '@/auth/profileHooks';

import { HandoverPinEntry } from './HandoverPinEntry';
import { usePairingHandover } from './pairingHandover';
import { ProfilePicker } from './ProfilePicker';
import { Welcome } from './Welcome';

export function StartScreen() {
  const profiles = useProfiles();
  const { handover } = usePairingHandover();
  if (handover) return <HandoverPinEntry {...handover} />;
  return profiles.length > 0 ? <ProfilePicker profiles={profiles} /> : <Welcome />;
}
