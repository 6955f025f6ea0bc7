import {
  API_URL,
  createErrorResponse,
  createMemoryStorage,
  installFakeServer,
} from '@/testing/fakeServer';

import { openPairedProfile, unlockChildProfile } from './childAccess';
import { ProfileStore } from './profileStore';

const CHILD = { id: 'maya-id', name: 'Maya', avatar: 'fox' };
const CLAIM = {
  child: CHILD,
  country: 'GB',
  deviceSecret: 'secret',
  accessToken: 'access',
  refreshToken: 'refresh',
};

let secureStorage;

async function restartApp() {
  const store = new ProfileStore(secureStorage);
  await store.loadProfiles();
  return store;
}

async function unlockAfterRestart(pin) {
  const store = await restartApp();
  await unlockChildProfile(store, API_URL, CHILD.id, pin);
  return store.state.getState();
}

beforeEach(async () => {
  secureStorage = createMemoryStorage();
  installFakeServer({});
  await openPairedProfile(await restartApp(), CLAIM, '4821');
});

test('a restart leaves the profile locked', async () => {
  expect((await restartApp()).state.getState().activeProfileId).toBeNull();
});

test('offline, the right PIN opens the profile', async () => {
  expect((await unlockAfterRestart('4821')).activeProfileId).toBe(CHILD.id);
});

test('offline, a wrong PIN is refused', async () => {
  await expect(unlockAfterRestart('0000')).rejects.toMatchObject({ code: 'invalid_pin' });
});

test('offline, five wrong PINs lock the profile across restarts', async () => {
  for (let attempt = 0; attempt < 5; attempt += 1) await unlockAfterRestart('0000').catch(() => {});

  await expect(unlockAfterRestart('4821')).rejects.toMatchObject({ code: 'profile_locked' });
});

test('a refusal by the server overrides the stored verifier', async () => {
  installFakeServer({ 'POST /pair/unlock': createErrorResponse('invalid_pin', 400) });

  await expect(unlockAfterRestart('4821')).rejects.toMatchObject({ code: 'invalid_pin' });
});

async function receiveRefusal(response) {
  installFakeServer({ 'POST /pair/unlock': response });
  await unlockAfterRestart('4821').catch(() => {});
  installFakeServer({});
}

test.each(['invalid_pin', 'consent_required'])(
  'after %s for the stored PIN, it no longer opens the profile offline',
  async (code) => {
    await receiveRefusal(createErrorResponse(code, 400));

    await expect(unlockAfterRestart('4821')).rejects.toMatchObject({ code: 'network' });
  },
);

test('the server’s lockout holds offline', async () => {
  await receiveRefusal(createErrorResponse('profile_locked', 423, { minutes: 15 }));

  await expect(unlockAfterRestart('4821')).rejects.toMatchObject({ code: 'profile_locked' });
});

test('a PIN reset ends the server’s lockout', async () => {
  await receiveRefusal(createErrorResponse('profile_locked', 423, { minutes: 15 }));
  installFakeServer({ 'POST /pair/unlock': { accessToken: 'access', refreshToken: 'refresh' } });

  expect((await unlockAfterRestart('1357')).activeProfileId).toBe(CHILD.id);
});
