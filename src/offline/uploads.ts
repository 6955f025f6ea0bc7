import { useMemo } from 'react';

import { type ApiClient, createApiClient, unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services/appServices';

const UPLOAD_TIMEOUT_MILLISECONDS = 60_000;

/** The open profile's client, with a timeout that allows for a photo on a slow network. */
export function useUploadClient(): ApiClient {
  const { apiUrl } = useServices();
  const { tokenSource } = useConnection();
  return useMemo(
    () =>
      createApiClient(apiUrl, { tokenSource, timeoutMilliseconds: UPLOAD_TIMEOUT_MILLISECONDS }),
    [apiUrl, tokenSource],
  );
}

export function uploadPhoto(
  api: ApiClient,
  { id, context, file }: { id: string; context: Schemas['PhotoContext']; file: Blob },
): Promise<Schemas['PhotoSummary']> {
  const formData = new FormData();
  formData.append('id', id);
  formData.append('context', context);
  formData.append('file', file);
  // The generated type describes the file part as a string, so the serializer supplies the body.
  return unwrapResponse(
    api.POST('/media', { body: { id, context, file: '' }, bodySerializer: () => formData }),
  );
}
