import { useMutation, useQuery } from '@tanstack/react-query';
import { use, useState } from 'react';

import { createApiClient, unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import { useRecordId } from '@/api/hooks';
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
  const id = useRecordId();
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
    mutationFn: (parent: Schemas['ParentSummary']) =>
      unwrapResponse(api.POST('/talk-requests', { body: { id, recipientId: parent.id } })),
  });

  return {
    parents: session?.parents ?? parentsQuery.data,
    hasFailed: parentsQuery.isError || mutation.isError,
    mutation,
  };
}
