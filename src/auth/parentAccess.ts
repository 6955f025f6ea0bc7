import { createApiClient, unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';

import type { ParentProfile } from './profiles';
import type { ProfileStore } from './profileStore';
import { createTokenSource } from './tokenSource';

export async function openParentProfile(
  store: ProfileStore,
  response: Schemas['SignInResponse'],
): Promise<void> {
  const { parent, accessToken, refreshToken } = response;
  await store.enqueueRevocation(parent.id);
  await store.saveProfile({
    role: 'parent',
    id: parent.id,
    name: parent.displayName,
    refreshToken,
    isLocked: false,
  });
  store.accessTokens.set(parent.id, accessToken);
  await store.activateProfile(parent.id);
}

export async function unlockParentProfile(
  store: ProfileStore,
  apiUrl: string,
  profile: ParentProfile,
  password: string,
): Promise<void> {
  const api = createApiClient(apiUrl, {
    tokenSource: createTokenSource(store, profile.id, apiUrl),
  });
  await unwrapResponse(api.POST('/auth/verify-password', { body: { password } }));
  await store.activateProfile(profile.id);
}

/** Clears the profile without the server, which `useRevocationSender` informs when it can. */
export async function signOutParent(store: ProfileStore, profileId: string): Promise<void> {
  await store.enqueueRevocation(profileId);
  await store.removeProfile(profileId);
}
