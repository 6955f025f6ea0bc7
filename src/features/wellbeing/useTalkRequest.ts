import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { use, useState } from 'react';

import { createApiClient, unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { useProfileStore } from '@/auth/profileHooks';
import { SessionContext } from '@/auth/session';
import { createTokenSource } from '@/auth/tokenSource';
import { useServices } from '@/services/appServices';

/** Lists the parents and notifies one, also for a profile that is still behind its PIN. */
export function useTalkRequest(profileId: string) {
  const session = use(SessionContext);
  const connection = useConnection();
  const store = useProfileStore();
  const { apiUrl } = useServices();
  const [api] = useState(() =>
    session
      ? connection.api
      : createApiClient(apiUrl, { tokenSource: createTokenSource(store, profileId, apiUrl) }),
  );

  const parentsQuery = useQuery({
    queryKey: ['talkRequestParents', profileId],
    queryFn: async () => (await unwrapResponse(api.GET('/session'))).parents,
    enabled: !session,
    networkMode: 'always',
    retry: false,
  });
  const mutation = useMutation({
    // One id for two parents would make the second request a replay. The server drops repeats.
    mutationFn: (parent: Schemas['ParentSummary']) =>
      unwrapResponse(
        api.POST('/talk-requests', { body: { id: randomUUID(), recipientId: parent.id } }),
      ),
  });

  return {
    parents: session?.parents ?? parentsQuery.data,
    hasFailed: parentsQuery.isError || mutation.isError,
    mutation,
  };
}
