import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomUUID } from 'expo-crypto';

import { createApiClient, unwrapResponse } from '@/api/client';
import { ApiError, hasErrorCode, isTransientError } from '@/api/errors';
import type { Schemas } from '@/api/types';

import type { ChildProfile } from './profiles';
import type { ProfileStore } from './profileStore';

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
  return {
    pinVerifier: { salt, hash: hashPin(pin, salt) },
    pinFailureCount: 0,
    lockedUntil: null,
    isLockedByServer: false,
  };
}

export async function openPairedProfile(
  store: ProfileStore,
  claim: Schemas['PairingClaimResponse'],
  pin: string,
): Promise<void> {
  const { child, country, deviceSecret, accessToken, refreshToken } = claim;
  await store.enqueueRevocation(child.id);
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
  // The server decides when its own lockout ends, since a PIN reset ends it early.
  if (!profile.isLockedByServer) requireNoLockout(profile.lockedUntil);
  const api = createApiClient(apiUrl, { timeoutMilliseconds: UNLOCK_TIMEOUT_MILLISECONDS });
  try {
    const body = { deviceSecret: profile.deviceSecret, pin };
    const { accessToken, refreshToken } = await unwrapResponse(api.POST('/pair/unlock', { body }));
    await store.updateProfile(profile, { refreshToken, ...createPinState(pin) });
    store.accessTokens.set(profile.id, accessToken);
  } catch (error) {
    if (!isTransientError(error) || !profile.pinVerifier) {
      await recordRefusal(store, profile, pin, error);
      throw error;
    }
    await verifyPinOffline(store, profile, pin);
  }
  await store.activateProfile(profile.id);
}

function matchesVerifier({ pinVerifier }: ChildProfile, pin: string): boolean {
  return pinVerifier !== null && hashPin(pin, pinVerifier.salt) === pinVerifier.hash;
}

/** Stores the server's refusal, so that going offline does not get around it. */
async function recordRefusal(
  store: ProfileStore,
  profile: ChildProfile,
  pin: string,
  error: unknown,
): Promise<void> {
  if (hasErrorCode(error, 'device_removed')) await store.removeProfile(profile.id);
  if (hasErrorCode(error, 'consent_required'))
    await store.updateProfile(profile, { pinVerifier: null });
  if (hasErrorCode(error, 'profile_locked')) {
    const lockedUntil = Date.now() + Number(error.details.minutes) * MILLISECONDS_PER_MINUTE;
    await store.updateProfile(profile, { pinFailureCount: 0, lockedUntil, isLockedByServer: true });
  }
  if (hasErrorCode(error, 'invalid_pin')) {
    if (matchesVerifier(profile, pin)) await store.updateProfile(profile, { pinVerifier: null });
    await recordPinFailure(store, profile);
  }
}

async function verifyPinOffline(
  store: ProfileStore,
  profile: ChildProfile,
  pin: string,
): Promise<void> {
  requireNoLockout(profile.lockedUntil);
  if (!matchesVerifier(profile, pin)) {
    await recordPinFailure(store, profile);
    throw new ApiError('invalid_pin', 'pin does not match the stored verifier');
  }
  await store.updateProfile(profile, { pinFailureCount: 0 });
}

async function recordPinFailure(store: ProfileStore, profile: ChildProfile): Promise<void> {
  const pinFailureCount = (profile.pinFailureCount + 1) % MAX_PIN_FAILURE_COUNT;
  const lockedUntil =
    pinFailureCount === 0 ? Date.now() + LOCKOUT_MINUTES * MILLISECONDS_PER_MINUTE : null;
  await store.updateProfile(profile, { pinFailureCount, lockedUntil, isLockedByServer: false });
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
