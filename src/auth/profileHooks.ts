import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/services/useRequiredContext';

import type { Profile } from './profiles';
import type { ProfileStore } from './profileStore';

export const ProfileStoreContext = createContext<ProfileStore | null>(null);
export const ActiveProfileContext = createContext<Profile | null>(null);

export function useProfileStore(): ProfileStore {
  return useRequiredContext(ProfileStoreContext, 'ProfileStoreContext');
}

export function useProfiles(): Profile[] {
  return useStore(useProfileStore().state, ({ profiles }) => profiles);
}

/** The open profile. Its id is the parent's or the child's id on the server. */
export function useProfile(): Profile {
  return useRequiredContext(ActiveProfileContext, 'ActiveProfileContext');
}
