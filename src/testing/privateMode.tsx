import AsyncStorage from '@react-native-async-storage/async-storage';

import { FamilyKeysContext } from '@/auth/familyCipher';
import { OfflineQueueProvider } from '@/offline/OfflineQueueProvider';

export const FAMILY_KEY = { id: '0a1b2c3d', bytes: new Uint8Array(32).fill(7) };
export const PRIVATE_FAMILY = { privateMode: true, privateKeyId: FAMILY_KEY.id };

/** A `Provider` for `renderScreen`: the offline queue on a device that holds FAMILY_KEY. */
export function KeyedQueueProvider({ children }) {
  return (
    <FamilyKeysContext value={[FAMILY_KEY]}>
      <OfflineQueueProvider>{children}</OfflineQueueProvider>
    </FamilyKeysContext>
  );
}

export async function dumpDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
