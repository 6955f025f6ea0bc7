import { useFocusEffect } from '@react-navigation/native';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApiMutation, useApiPages } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { type FamilyCipher, useFamilyCipher } from '@/auth/familyCipher';

export type MemoryRecord = Schemas['MemoryResponse'];

const RETAINED_PAGE_COUNT = 4;

/** The mode is part of the key, so that pages cached in plaintext can be removed as a whole. */
export function getMemoriesKey(isPrivateMode: boolean) {
  return ['memories', { isPrivateMode }];
}

/** A parent's device may not have sealed a row yet, and the cache must not hold its plaintext. */
function sealRecord(record: MemoryRecord, cipher: FamilyCipher): MemoryRecord {
  if (!cipher.isPrivateMode || record.text === null) return record;
  return { ...record, text: null, ...cipher.encodeText(record.id, record.text) };
}

export function useMemoryPages() {
  const cipher = useFamilyCipher();
  useTrimPagesOnBlur(cipher.isPrivateMode);
  return useApiPages(
    { key: getMemoriesKey(cipher.isPrivateMode), topics: ['memories'], persist: true },
    async (api, cursor) => {
      const { data, ...result } = await api.GET('/memories', { params: { query: { cursor } } });
      return {
        ...result,
        data: data && { ...data, items: data.items.map((record) => sealRecord(record, cipher)) },
      };
    },
  );
}

/** A refetch requests every cached page, so a long scroll must not be kept. */
function useTrimPagesOnBlur(isPrivateMode: boolean): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () => () => {
        queryClient.setQueryData<InfiniteData<unknown>>(getMemoriesKey(isPrivateMode), (data) =>
          data && data.pages.length > RETAINED_PAGE_COUNT
            ? {
                pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
                pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
              }
            : undefined,
        );
      },
      [queryClient, isPrivateMode],
    ),
  );
}

export function usePickRandomMemory() {
  return useApiMutation((api, excludedId: string | undefined) =>
    api.GET('/memories/random', { params: { query: { excludedId } } }),
  );
}

export function useDecidePhoto(memoryId: string) {
  return useApiMutation((api, { action, note }: { action: 'approve' | 'reject'; note?: string }) =>
    api.POST(`/memories/{memory_id}/photo/${action}`, {
      params: { path: { memory_id: memoryId } },
      body: { note },
    }),
  );
}
