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
