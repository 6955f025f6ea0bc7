import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import { isTransientError } from '@/api/errors';
import { useApiMutation, useApiPages } from '@/api/hooks';
import type { Schemas } from '@/api/types';

const MAX_SEALING_RETRY_COUNT = 5;

/** Never persisted: the server may erase or encrypt this text at any time. */
export function useCompassHistory() {
  return useApiPages({ key: ['compass'], topics: ['compass'] }, (api, cursor) =>
    api.GET('/compass/messages', { params: { query: { cursor } } }),
  );
}

export function useAgreeToNotice() {
  return useApiMutation((api) => api.PUT('/compass/agreement'));
}

export function useReportReply(replyId: string, onSuccess: () => void) {
  return useApiMutation(
    (api, reason: Schemas['ReportReason']) =>
      api.PUT('/compass/replies/{compass_reply_id}/report', {
        params: { path: { compass_reply_id: replyId } },
        body: { reason },
      }),
    onSuccess,
  );
}

/** Runs without the child's involvement, so it waits for the network and retries by itself. */
export function useStoreSealedReply() {
  const { api } = useConnection();
  return useMutation({
    networkMode: 'online',
    retry: (failureCount, error) =>
      failureCount < MAX_SEALING_RETRY_COUNT && isTransientError(error),
    mutationFn: ({ replyId, sealedText }: { replyId: string; sealedText: string }) =>
      unwrapResponse(
        api.PUT('/compass/replies/{compass_reply_id}/sealed-text', {
          params: { path: { compass_reply_id: replyId } },
          body: { sealedText },
        }),
      ),
  });
}
