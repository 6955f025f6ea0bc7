import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { getRandomValues } from 'expo-crypto';

export interface FamilyKey {
  /** Eight lowercase hexadecimal digits. */
  id: string;
  bytes: Uint8Array;
}

const VERSION = 'pg1';
const NONCE_LENGTH = 12;

function createCipher(key: FamilyKey, nonce: Uint8Array, recordId: string) {
  return gcm(key.bytes, nonce, new TextEncoder().encode(`${VERSION}.${key.id}.${recordId}`));
}

/** Returns "pg1.<key id>.<base64 of nonce, ciphertext and tag>", valid only for `recordId`. */
export function sealEnvelope(key: FamilyKey, recordId: string, text: string): string {
  const nonce = getRandomValues(new Uint8Array(NONCE_LENGTH));
  const ciphertext = createCipher(key, nonce, recordId).encrypt(new TextEncoder().encode(text));
  return `${VERSION}.${key.id}.${btoa(String.fromCharCode(...concatBytes(nonce, ciphertext)))}`;
}

/** Returns null if no key matches, or if the envelope was altered or belongs to another record. */
export function openEnvelope(keys: FamilyKey[], recordId: string, envelope: string): string | null {
  const [version, keyId, payload = ''] = envelope.split('.');
  const key = keys.find(({ id }) => id === keyId);
  if (version !== VERSION || !key) return null;
  try {
    const bytes = Uint8Array.from(atob(payload), (character) => character.charCodeAt(0));
    const cipher = createCipher(key, bytes.slice(0, NONCE_LENGTH), recordId);
    return new TextDecoder().decode(cipher.decrypt(bytes.slice(NONCE_LENGTH)));
  } catch {
    return null;
  }
}
