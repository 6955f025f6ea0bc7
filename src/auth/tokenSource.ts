import { type AccessTokenSource, createApiClient, unwrapResponse } from '@/api/client';
import { ApiError, hasErrorCode } from '@/api/errors';

import type { Profile } from './profiles';
import type { ProfileStore } from './profileStore';

/** Supplies the access token of one profile. Concurrent callers share one refresh. */
export function createTokenSource(
  store: ProfileStore,
  profileId: string,
  apiUrl: string,
): AccessTokenSource {
  const api = createApiClient(apiUrl);
  let pendingRefresh: Promise<string> | null = null;

  async function refreshTokens(): Promise<string> {
    const profile = store.findProfile(profileId);
    if (!profile?.refreshToken) {
      throw new ApiError('unauthenticated', `profile ${profileId} has no refresh token`);
    }
    const deviceSecret = profile.role === 'child' ? profile.deviceSecret : undefined;
    try {
      const body = { refreshToken: profile.refreshToken, deviceSecret };
      const { accessToken, refreshToken } = await unwrapResponse(
        api.POST('/auth/refresh', { body }),
      );
      await store.updateProfile(profile, { refreshToken });
      store.accessTokens.set(profileId, accessToken);
      return accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated', 'device_removed'))
        await closeProfile(profile, error);
      throw error;
    }
  }

  async function closeProfile(profile: Profile, error: ApiError): Promise<void> {
    if (profile.role === 'child' && error.code === 'unauthenticated') {
      await store.updateProfile(profile, { refreshToken: null, pinVerifier: null });
      await store.activateProfile(null);
    } else {
      await store.removeProfile(profileId);
    }
  }

  return {
    async getAccessToken() {
      const accessToken = store.accessTokens.get(profileId);
      if (accessToken) return accessToken;
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
      return pendingRefresh;
    },
    discardAccessToken(accessToken) {
      if (store.accessTokens.get(profileId) === accessToken) store.accessTokens.delete(profileId);
    },
  };
}
