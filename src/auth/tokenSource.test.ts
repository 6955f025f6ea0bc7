import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  API_URL,
  createErrorResponse,
  createMemoryStorage,
  installFakeServer,
} from '@/testing/fakeServer';
import { PROFILES } from '@/testing/renderScreen';

import { getProfileStorageKey } from './profiles';
import { ProfileStore } from './profileStore';
import { createTokenSource } from './tokenSource';

async function openProfile(profile, refreshResponse?) {
  const requests = installFakeServer(
    refreshResponse ? { 'POST /auth/refresh': refreshResponse } : {},
  );
  const store = new ProfileStore(createMemoryStorage());
  await store.saveProfile(profile);
  await store.activateProfile(profile.id);
  await AsyncStorage.setItem(getProfileStorageKey(profile.id, 'queue'), '[]');
  const tokenSource = createTokenSource(store, profile.id, API_URL);
  await Promise.allSettled([tokenSource.getAccessToken(), tokenSource.getAccessToken()]);
  return { ...store.state.getState(), requests, storageKeys: await AsyncStorage.getAllKeys() };
}

test('concurrent callers share one refresh', async () => {
  const { requests } = await openProfile(PROFILES.parent, { accessToken: 'a', refreshToken: 'r' });

  expect(requests).toHaveLength(1);
});

test('a network failure keeps the profile open', async () => {
  expect((await openProfile(PROFILES.parent)).activeProfileId).toBe(PROFILES.parent.id);
});

test('a rate-limited refresh keeps the profile open', async () => {
  const state = await openProfile(PROFILES.parent, createErrorResponse('rate_limited', 429));

  expect(state.activeProfileId).toBe(PROFILES.parent.id);
});

test('a rejected refresh removes a parent with the cache', async () => {
  const state = await openProfile(PROFILES.parent, createErrorResponse('unauthenticated', 401));

  expect(state).toMatchObject({ profiles: [], storageKeys: [] });
});

test('a rejected refresh locks a child and keeps the queue', async () => {
  const state = await openProfile(PROFILES.child, createErrorResponse('unauthenticated', 401));

  expect(state).toMatchObject({ activeProfileId: null, storageKeys: ['profile.maya-id.queue'] });
});

test('a removed device loses the profile of the child', async () => {
  const state = await openProfile(PROFILES.child, createErrorResponse('device_removed', 410));

  expect(state).toMatchObject({ profiles: [], storageKeys: [] });
});
