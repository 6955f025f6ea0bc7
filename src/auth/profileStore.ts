import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { SecureStorage } from '@/services/secureStorage';

import { getProfileStorageKey, type Profile } from './profiles';

interface ProfileState {
  isLoaded: boolean;
  profiles: Profile[];
  activeProfileId: string | null;
  /** Refresh tokens and device secrets that no profile uses and the server has yet to revoke. */
  pendingRevocations: string[];
}

type RemovalListener = (profile: Profile) => Promise<void> | void;

const INDEX_KEY = 'profiles.v1';
const REVOCATIONS_KEY = 'revocations.v1';

function getSecureKey(profileId: string): string {
  return `${INDEX_KEY}.${profileId}`;
}

/** The profiles on this device, kept in the secure store, and which of them is open. */
export class ProfileStore {
  readonly state = createStore<ProfileState>(() => ({
    isLoaded: false,
    profiles: [],
    activeProfileId: null,
    pendingRevocations: [],
  }));
  /** Access tokens by profile id. They are never written to storage. */
  readonly accessTokens = new Map<string, string>();

  private readonly removalListeners = new Set<RemovalListener>();

  constructor(private readonly secureStorage: SecureStorage) {}

  async loadProfiles(): Promise<void> {
    const profileIds = await this.loadList(INDEX_KEY);
    const pendingRevocations = await this.loadList(REVOCATIONS_KEY);
    const records = await Promise.all(
      profileIds.map((id) => this.secureStorage.getItem(getSecureKey(id))),
    );
    const profiles = records.flatMap((record) => (record ? [JSON.parse(record) as Profile] : []));
    const openParent = profiles.find((profile) => profile.role === 'parent' && !profile.isLocked);
    this.state.setState({
      isLoaded: true,
      profiles,
      activeProfileId: openParent?.id ?? null,
      pendingRevocations,
    });
  }

  findProfile(profileId: string): Profile | undefined {
    return this.state.getState().profiles.find(({ id }) => id === profileId);
  }

  async saveProfile(profile: Profile): Promise<void> {
    const { profiles } = this.state.getState();
    const isNew = !this.findProfile(profile.id);
    this.state.setState({
      profiles: isNew
        ? [...profiles, profile]
        : profiles.map((stored) => (stored.id === profile.id ? profile : stored)),
    });
    await this.secureStorage.setItem(getSecureKey(profile.id), JSON.stringify(profile));
    if (isNew) await this.saveIndex();
  }

  async updateProfile<Stored extends Profile>(
    { id }: Stored,
    changes: Partial<Stored>,
  ): Promise<void> {
    const profile = this.findProfile(id);
    if (profile) await this.saveProfile({ ...profile, ...changes });
  }

  /** Opens a profile, or none. Every other parent profile needs its password from then on. */
  async activateProfile(profileId: string | null): Promise<void> {
    for (const profile of this.state.getState().profiles) {
      if (profile.role === 'parent')
        await this.updateProfile(profile, { isLocked: profile.id !== profileId });
    }
    this.state.setState({ activeProfileId: profileId });
  }

  /** Removes a profile with its tokens, cache and offline queue. */
  async removeProfile(profileId: string): Promise<void> {
    const profile = this.findProfile(profileId);
    if (!profile) return;
    this.accessTokens.delete(profileId);
    this.state.setState(({ profiles, activeProfileId }) => ({
      profiles: profiles.filter(({ id }) => id !== profileId),
      activeProfileId: activeProfileId === profileId ? null : activeProfileId,
    }));
    await this.secureStorage.removeItem(getSecureKey(profileId));
    await this.saveIndex();
    await Promise.all([...this.removalListeners].map((listener) => listener(profile)));
    const prefix = getProfileStorageKey(profileId, '');
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
  }

  /** Call it before removing or replacing a profile whose device the server still lists. */
  async enqueueRevocation(profileId: string): Promise<void> {
    const profile = this.findProfile(profileId);
    if (!profile) return;
    const token = profile.role === 'child' ? profile.deviceSecret : profile.refreshToken;
    await this.saveRevocations([...this.state.getState().pendingRevocations, token]);
  }

  dequeueRevocation(token: string): Promise<void> {
    const { pendingRevocations } = this.state.getState();
    return this.saveRevocations(pendingRevocations.filter((pending) => pending !== token));
  }

  /** For data of a profile that lives outside AsyncStorage. Returns the listener's remover. */
  addRemovalListener(listener: RemovalListener): () => void {
    this.removalListeners.add(listener);
    return () => this.removalListeners.delete(listener);
  }

  private async loadList(key: string): Promise<string[]> {
    return JSON.parse((await this.secureStorage.getItem(key)) ?? '[]');
  }

  private saveRevocations(pendingRevocations: string[]): Promise<void> {
    this.state.setState({ pendingRevocations });
    return this.secureStorage.setItem(REVOCATIONS_KEY, JSON.stringify(pendingRevocations));
  }

  private saveIndex(): Promise<void> {
    const profileIds = this.state.getState().profiles.map(({ id }) => id);
    return this.secureStorage.setItem(INDEX_KEY, JSON.stringify(profileIds));
  }
}
