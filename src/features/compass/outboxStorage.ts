import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { openEnvelope, sealEnvelope } from '@/auth/envelope';
import { type ChildProfile, getProfileStorageKey } from '@/auth/profiles';

import type { Exchange } from './transcript';

const KEY_LENGTH = 32;

export interface OutboxStorage {
  loadExchanges(): Promise<Exchange[]>;
  saveExchanges(exchanges: Exchange[]): Promise<void>;
}

/**
 * Stores a child's unanswered messages. They may be withheld, and the family key may be absent or
 * known to a parent, so their key derives from the profile's secret in the secure store.
 */
export function createOutboxStorage({ id, deviceSecret }: ChildProfile): OutboxStorage {
  const storageKey = getProfileStorageKey(id, 'compassOutbox.v1');
  const purpose = utf8ToBytes('pennyglow compass outbox');
  const key = {
    id: '00000000',
    bytes: hkdf(sha256, utf8ToBytes(deviceSecret), undefined, purpose, KEY_LENGTH),
  };
  return {
    async loadExchanges() {
      const envelopes: string[] = JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]');
      return envelopes.flatMap((envelope) => {
        const json = openEnvelope([key], id, envelope);
        return json ? [JSON.parse(json) as Exchange] : [];
      });
    },
    async saveExchanges(exchanges) {
      if (exchanges.length === 0) return AsyncStorage.removeItem(storageKey);
      const envelopes = exchanges.map(({ event, createdAt }) =>
        sealEnvelope(key, id, JSON.stringify({ event, createdAt })),
      );
      await AsyncStorage.setItem(storageKey, JSON.stringify(envelopes));
    },
  };
}
