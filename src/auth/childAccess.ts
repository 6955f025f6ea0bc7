import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomUUID } from 'expo-crypto';

import type { ProfileStore } from './profileStore';
import type { ChildProfile } from './profiles';

import { createApiClient, unwrapResponse } from '@/api/client';
import { ApiError, hasErrorCode, isTransientError } from '@/api/errors';
import type { Schemas } from '@/api/types';

const MAX_PIN_FAILURE_COUNT = 5;
const MILLISECONDS_PER_MINUTE = 60_000;
const LOCKOUT_MINUTES = 15;
const UNLOCK_TIMEOUT_MILLISECONDS = 4000;

// A slow hash cannot protect 10,000 candidates; the secure store and the failure count do.
function hashPin(pin: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(salt + pin)));
}

function createPinState(pin: string) {
  const salt = randomUUID();
  return { pinVerifier: { salt, hash: hashPin(pin, salt) }, pinFailureCount: 0, lockedUntil: null };
}

export async function openPairedProfile(
  store: ProfileStore,
  claim: Schemas['PairingClaimResponse'],
  pin: string,
): Promise<void> {
  const { child, country, deviceSecret, accessToken, refreshToken } = claim;
  await store.saveProfile({
    role: 'child',
    ...child,
    country,
    deviceSecret,
    refreshToken,
    ...createPinState(pin),
  });
  store.accessTokens.set(child.id, accessToken);
  await store.activateProfile(child.id);
}

/** Opens a child's profile. The server checks the PIN, or the stored verifier if it is unreachable. */
export async function unlockChildProfile(
  store: ProfileStore,
  apiUrl: string,
  profileId: string,
  pin: string,
): Promise<void> {
  const profile = store.findProfile(profileId);
  if (profile?.role !== 'child') throw new ApiError('device_removed', `no profile ${profileId}`);
  requireNoLockout(profile.lockedUntil);
  const api = createApiClient(apiUrl, { timeoutMilliseconds: UNLOCK_TIMEOUT_MILLISECONDS });
  try {
    const body = { deviceSecret: profile.deviceSecret, pin };
    const { accessToken, refreshToken } = await unwrapResponse(api.POST('/pair/unlock', { body }));
    await store.updateProfile(profile, { refreshToken, ...createPinState(pin) });
    store.accessTokens.set(profile.id, accessToken);
  } catch (error) {
    if (hasErrorCode(error, 'device_removed')) await store.removeProfile(profile.id);
    if (hasErrorCode(error, 'invalid_pin', 'profile_locked'))
      await recordPinFailure(store, profile);
    if (!isTransientError(error) || !profile.pinVerifier) throw error;
    if (hashPin(pin, profile.pinVerifier.salt) !== profile.pinVerifier.hash) {
      await recordPinFailure(store, profile);
      throw new ApiError('invalid_pin', 'pin does not match the stored verifier');
    }
    await store.updateProfile(profile, { pinFailureCount: 0 });
  }
  await store.activateProfile(profile.id);
}

async function recordPinFailure(store: ProfileStore, profile: ChildProfile): Promise<void> {
  const pinFailureCount = (profile.pinFailureCount + 1) % MAX_PIN_FAILURE_COUNT;
  const lockedUntil =
    pinFailureCount === 0 ? Date.now() + LOCKOUT_MINUTES * MILLISECONDS_PER_MINUTE : null;
  await store.updateProfile(profile, { pinFailureCount, lockedUntil });
  requireNoLockout(lockedUntil);
}

function requireNoLockout(lockedUntil: number | null): void {
  const minutes = Math.ceil(((lockedUntil ?? 0) - Date.now()) / MILLISECONDS_PER_MINUTE);
  if (minutes > 0) {
    throw new ApiError(
      'profile_locked',
      `profile is locked for ${minutes} minutes`,
      {},
      { minutes },
    );
  }
}
