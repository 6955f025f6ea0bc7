import { act, renderHook } from '@testing-library/react-native';

import { API_URL, createMemoryStorage, installFakeServer } from '@/testing/fakeServer';
import { ADA, MAYA, PROFILES } from '@/testing/renderScreen';

import { openPairedProfile } from './childAccess';
import { openParentProfile, signOutParent } from './parentAccess';
import { ProfileStore } from './profileStore';
import { useRevocationSender } from './useRevocationSender';

const ROUTES = { 'POST /auth/sign-out': undefined };
const NEW_TOKENS = { accessToken: 'new access', refreshToken: 'new refresh' };

let secureStorage;
let store;

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Restarts the app against `routes`, and returns the requests that the server receives. */
async function restartApp(routes) {
  const requests = installFakeServer(routes);
  store = new ProfileStore(secureStorage);
  await store.loadProfiles();
  renderHook(() => useRevocationSender(store, API_URL));
  await advanceTime(1000);
  return requests;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  secureStorage = createMemoryStorage();
  store = new ProfileStore(secureStorage);
  await store.saveProfile(PROFILES.parent);
  await store.saveProfile(PROFILES.child);
});

test('a sign-out reaches the server after a restart', async () => {
  await signOutParent(store, ADA.id);

  expect(await restartApp(ROUTES)).toMatchObject([{ body: { token: 'refresh' } }]);
});

test('a failed revocation is sent again', async () => {
  await signOutParent(store, ADA.id);
  await restartApp({});
  const requests = installFakeServer(ROUTES);

  await advanceTime(30_000);

  expect(requests).toHaveLength(1);
});

test('a revoked token leaves the secure store', async () => {
  await signOutParent(store, ADA.id);

  await restartApp(ROUTES);

  expect(await secureStorage.getItem('revocations.v1')).toBe('[]');
});

test('pairing a child again revokes the previous device secret', async () => {
  const claim = { ...NEW_TOKENS, child: MAYA, country: 'GB', deviceSecret: 'new secret' };

  await openPairedProfile(store, claim, '4821');

  expect(await restartApp(ROUTES)).toMatchObject([{ body: { token: 'secret' } }]);
});

test('signing in again revokes the previous refresh token', async () => {
  await openParentProfile(store, { ...NEW_TOKENS, parent: ADA });

  expect(await restartApp(ROUTES)).toMatchObject([{ body: { token: 'refresh' } }]);
});
