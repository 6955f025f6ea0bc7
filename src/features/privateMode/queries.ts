import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import { isTransientError } from '@/api/errors';
import { useApiMutation, useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { useFamilyCipher } from '@/auth/familyCipher';
import { useFamily } from '@/auth/session';

const SEAL_MUTATION_KEY = ['sealPlaintextBatch'];

export function usePrivateModeProgress() {
  const { privateMode } = useFamily();
  const queryClient = useQueryClient();
  // Plaintext accumulates while the switch is off, so an earlier count of 0 must not read as "On".
  useEffect(() => {
    if (!privateMode) queryClient.removeQueries({ queryKey: ['privateMode', true] });
  }, [privateMode, queryClient]);
  return useApiQuery(
    { key: ['privateMode', privateMode], topics: ['privacy'], enabled: privateMode },
    (api) => api.GET('/private-mode'),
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
export function useSealPlaintextBatch(): () => void {
  const queryClient = useQueryClient();
  const { api } = useConnection();
  const cipher = useFamilyCipher();
  const { mutate } = useMutation({
    mutationKey: SEAL_MUTATION_KEY,
    networkMode: 'online',
    retry: (failureCount, error) => failureCount < 3 && isTransientError(error),
    mutationFn: async () => {
      const batch = await unwrapResponse(api.GET('/private-mode/plaintext'));
      const records = batch.records.flatMap(({ id, kind, text }) => {
        const sealedText = cipher.encodeText(id, text)?.sealedText;
        return sealedText ? [{ id, kind, sealedText }] : [];
      });
      await unwrapResponse(api.POST('/private-mode/sealed', { body: { records } }));
    },
  });
  return useCallback(() => {
    if (!queryClient.isMutating({ mutationKey: SEAL_MUTATION_KEY })) mutate();
  }, [mutate, queryClient]);
}

/** The error of the latest batch, whichever component started it. */
export function useSealingError(): Error | null {
  const errors = useMutationState({
    filters: { mutationKey: SEAL_MUTATION_KEY },
    select: ({ state }) => state.error,
  });
  return errors.at(-1) ?? null;
}
