import { deriveFamilyKey } from '@/features/privateMode/recoveryCode';

import { createMemoryStorage } from './fakeServer';
import { FAMILY } from './renderScreen';

export const RECOVERY_CODE = '000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6';
export const KEYED_FAMILY = { privateMode: true, privateKeyId: deriveFamilyKey(RECOVERY_CODE).id };

const STORAGE_KEY = `recoveryCodes.v1.${FAMILY.id}`;

/** A secure store that holds `codes` as the family's keys. */
export async function createKeyStorage(codes) {
  const secureStorage = createMemoryStorage();
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(codes));
  // A native read ends in a later task, by which time the test is waiting for the screen.
  const getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(secureStorage.getItem(key))));
  return { ...secureStorage, getItem };
}

export async function readRecoveryCodes(secureStorage) {
  return JSON.parse(await secureStorage.getItem(STORAGE_KEY));
}
