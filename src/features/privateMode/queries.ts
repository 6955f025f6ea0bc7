import { useIsMutating, useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import { useApiMutation, useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { useFamilyCipher } from '@/auth/familyCipher';
import { useFamily } from '@/auth/session';

const SEAL_MUTATION_KEY = ['sealPlaintextBatch'];

export function usePrivateModeProgress() {
  const { privateMode } = useFamily();
  return useApiQuery({ key: ['privateMode'], topics: ['privacy'], enabled: privateMode }, (api) =>
    api.GET('/private-mode'),
  );
}

export function useEnablePrivateMode() {
  return useApiMutation((api, keyId: string) =>
    api.POST('/private-mode/enable', { body: { keyId } }),
  );
}

export function useReplaceFamilyKey() {
  return useApiMutation((api, body: Schemas['ReplaceKeyRequest']) =>
    api.POST('/private-mode/replace-key', { body }),
  );
}

export function useDisablePrivateMode() {
  return useApiMutation((api, password: string) =>
    api.POST('/private-mode/disable', { body: { password } }),
  );
}

/** Encrypts one batch of the rows written before Private Mode. The text is never cached or shown. */
export function useSealPlaintextBatch() {
  const { api } = useConnection();
  const cipher = useFamilyCipher();
  const { mutate } = useMutation({
    mutationKey: SEAL_MUTATION_KEY,
    networkMode: 'online',
    retry: 3,
    mutationFn: async () => {
      const batch = await unwrapResponse(api.GET('/private-mode/plaintext'));
      const records = batch.records.flatMap(({ id, kind, text }) => {
        const sealedText = cipher.encodeText(id, text)?.sealedText;
        return sealedText ? [{ id, kind, sealedText }] : [];
      });
      await unwrapResponse(api.POST('/private-mode/sealed', { body: { records } }));
    },
  });
  return { sealBatch: mutate, isSealing: useIsMutating({ mutationKey: SEAL_MUTATION_KEY }) > 0 };
}
