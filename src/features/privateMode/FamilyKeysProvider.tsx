import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';

import { FamilyKeysContext } from '@/auth/familyCipher';
import { useFamily } from '@/auth/session';
import { useServices } from '@/services/appServices';
import { useRequiredContext } from '@/services/useRequiredContext';

import { deriveFamilyKey } from './recoveryCode';

interface RecoveryCodes {
  /** The code of the family's current key, if this device has it. */
  currentCode: string | undefined;
  saveCode(recoveryCode: string): Promise<void>;
}

const RecoveryCodesContext = createContext<RecoveryCodes | null>(null);

/**
 * Loads the family's keys from the secure store. Every profile on the device shares them, and they
 * outlast sign-out and password reset, because this may be the only copy.
 */
export function FamilyKeysProvider({ children }: { children: ReactNode }) {
  const { secureStorage } = useServices();
  const { id: familyId, privateKeyId } = useFamily();
  const [codes, setCodes] = useState<string[] | null>(null);
  const keys = useMemo(() => (codes ?? []).map(deriveFamilyKey), [codes]);
  const storageKey = `recoveryCodes.v1.${familyId}`;

  useEffect(() => {
    void secureStorage.getItem(storageKey).then((json) => setCodes(JSON.parse(json ?? '[]')));
  }, [secureStorage, storageKey]);

  if (codes === null) return null;
  const recoveryCodes: RecoveryCodes = {
    currentCode: codes[keys.findIndex(({ id }) => id === privateKeyId)],
    async saveCode(recoveryCode) {
      const nextCodes = [...new Set([...codes, recoveryCode])];
      await secureStorage.setItem(storageKey, JSON.stringify(nextCodes));
      setCodes(nextCodes);
    },
  };
  return (
    <RecoveryCodesContext value={recoveryCodes}>
      <FamilyKeysContext value={keys}>{children}</FamilyKeysContext>
    </RecoveryCodesContext>
  );
}

export function useRecoveryCodes(): RecoveryCodes {
  return useRequiredContext(RecoveryCodesContext, 'RecoveryCodesContext');
}
