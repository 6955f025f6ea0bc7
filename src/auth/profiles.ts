import type { Schemas } from '@/api/types';

export interface ParentProfile {
  role: 'parent';
  id: string;
  name: string;
  refreshToken: string;
  /** Set once a child may be holding the device; opening the profile then needs the password. */
  isLocked: boolean;
}

export interface ChildProfile {
  role: 'child';
  id: string;
  name: string;
  avatar: Schemas['Avatar'];
  country: string;
  deviceSecret: string;
  /** Null after the server revoked the tokens; the profile then unlocks only online. */
  refreshToken: string | null;
  pinVerifier: { salt: string; hash: string } | null;
  pinFailureCount: number;
  lockedUntil: number | null;
  isLockedByServer: boolean;
}

export type Profile = ParentProfile | ChildProfile;

/** Every AsyncStorage key that belongs to a profile comes from here, so removal can find it. */
export function getProfileStorageKey(profileId: string, name: string): string {
  return `profile.${profileId}.${name}`;
}
