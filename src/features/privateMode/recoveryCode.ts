import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { getRandomValues } from 'expo-crypto';

import type { FamilyKey } from '@/auth/envelope';

const SECRET_LENGTH = 16;
const CHECKSUM_LENGTH = 4;
const KEY_LENGTH = 32;
const KEY_ID_LENGTH = 4;
const CODE_PATTERN = /^[0-9A-TV-Z]{32}$/;

function encodeSecret(secret: Uint8Array): string {
  const text = base32crockford.encode(
    concatBytes(secret, sha256(secret).slice(0, CHECKSUM_LENGTH)),
  );
  return text.replace(/(.{4})(?!$)/g, '$1-');
}

function decodeSecret(compactCode: string): Uint8Array {
  return base32crockford.decode(compactCode).slice(0, SECRET_LENGTH);
}

/** Returns a random secret and its checksum as eight groups of four characters. */
export function generateRecoveryCode(): string {
  return encodeSecret(getRandomValues(new Uint8Array(SECRET_LENGTH)));
}

/** Returns the canonical form of a typed code, or null if it is mistyped. */
export function parseRecoveryCode(text: string): string | null {
  const compactCode = text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (!CODE_PATTERN.test(compactCode)) return null;
  const recoveryCode = encodeSecret(decodeSecret(compactCode));
  return recoveryCode.replaceAll('-', '') === compactCode ? recoveryCode : null;
}

export function deriveFamilyKey(recoveryCode: string): FamilyKey {
  const secret = decodeSecret(recoveryCode.replaceAll('-', ''));
  const deriveBytes = (purpose: string, length: number) =>
    hkdf(sha256, secret, undefined, utf8ToBytes(`pennyglow ${purpose}`), length);
  return {
    id: bytesToHex(deriveBytes('key id', KEY_ID_LENGTH)),
    bytes: deriveBytes('key', KEY_LENGTH),
  };
}
