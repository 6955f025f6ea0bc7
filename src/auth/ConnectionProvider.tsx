import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';

import { createApiClient } from '@/api/client';
import { ConnectionContext } from '@/api/connection';
import { createQueryClient, invalidateTopics } from '@/api/queryClient';
import { EventSocket } from '@/api/socket';
import { useServices } from '@/services/appServices';

import { useProfileStore } from './profileHooks';
import { getProfileStorageKey } from './profiles';
import type { ProfileStore } from './profileStore';
import { createTokenSource } from './tokenSource';

const SIGNED_OUT_ID = 'signed-out';
const MAX_PERSISTED_PAGE_COUNT = 3;

/** The cache is one storage row, and Android cannot read a row larger than 2 MB. */
function truncatePages(data: object): object {
  if (!('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

function createProfileResources(store: ProfileStore, apiUrl: string, profileId: string) {
  const queryClient = createQueryClient();
  const tokenSource = createTokenSource(store, profileId, apiUrl);
  const api = createApiClient(apiUrl, {
    tokenSource: profileId === SIGNED_OUT_ID ? undefined : tokenSource,
    onTopicsChanged: (topics) => void invalidateTopics(queryClient, topics),
  });
  const persister = createAsyncStoragePersister({
    key: getProfileStorageKey(profileId, 'queries'),
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Writes are throttled, so one can arrive after the profile has been removed.
      setItem: async (key, value) =>
        store.findProfile(profileId) && AsyncStorage.setItem(key, value),
    },
  });
  const connection = { api, tokenSource, socket: new EventSocket(apiUrl, tokenSource) };
  return { queryClient, persister, connection };
}

/** Gives one profile its own client, socket and cache. Mount it with the profile's id as key. */
export function ConnectionProvider({
  profileId = SIGNED_OUT_ID,
  children,
}: {
  profileId?: string;
  children: ReactNode;
}) {
  const store = useProfileStore();
  const { apiUrl } = useServices();
  const [{ queryClient, persister, connection }] = useState(() =>
    createProfileResources(store, apiUrl, profileId),
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: Infinity,
        buster: Constants.expoConfig?.version,
        dehydrateOptions: {
          serializeData: truncatePages,
          shouldDehydrateQuery: ({ meta, state }) =>
            Boolean(meta?.persist) && state.data !== undefined,
        },
      }}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      <ConnectionContext value={connection}>{children}</ConnectionContext>
    </PersistQueryClientProvider>
  );
}
