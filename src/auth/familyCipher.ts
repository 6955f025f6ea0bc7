import { createContext, use, useMemo } from 'react';

import { type FamilyKey, openEnvelope, sealEnvelope } from './envelope';
import { useFamily } from './session';

/** How the API stores a child's text: as plaintext, as an envelope, or not at all. */
export interface StoredText {
  text: string | null;
  sealedText: string | null;
}

export interface FamilyCipher {
  isPrivateMode: boolean;
  /** Private Mode is on and this device lacks the current key. */
  isLocked: boolean;
  /** Returns the fields to store for `text`, or null while `isLocked`. */
  encodeText(recordId: string, text: string): StoredText | null;
  /** Returns null for text that this device cannot read. */
  decodeText(recordId: string, stored: StoredText): string | null;
}

/** The family's keys on this device, including replaced ones. */
export const FamilyKeysContext = createContext<FamilyKey[]>([]);

export function useFamilyCipher(): FamilyCipher {
  const { privateMode, privateKeyId } = useFamily();
  const keys = use(FamilyKeysContext);
  return useMemo(() => {
    const currentKey = keys.find(({ id }) => id === privateKeyId);
    return {
      isPrivateMode: privateMode,
      isLocked: privateMode && !currentKey,
      encodeText(recordId, text) {
        if (!privateMode) return { text, sealedText: null };
        return currentKey
          ? { text: null, sealedText: sealEnvelope(currentKey, recordId, text) }
          : null;
      },
      decodeText: (recordId, { text, sealedText }) =>
        sealedText ? openEnvelope(keys, recordId, sealedText) : text,
    };
  }, [keys, privateMode, privateKeyId]);
}
