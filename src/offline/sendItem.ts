import { type ApiClient, unwrapResponse } from '@/api/client';
import { ApiError, hasErrorCode, isTransientError } from '@/api/errors';

import { isDeletion, type QueuedDeletion, type QueuedItem } from './queuedItems';
import type { QueueStore } from './queueStore';
import { uploadPhoto } from './uploads';

/** Uploads the item's photo, then creates or deletes its record. Each step is safe to repeat. */
export async function sendItem(api: ApiClient, store: QueueStore, item: QueuedItem): Promise<void> {
  if (isDeletion(item)) return deleteRecord(api, item);
  const { id, date, photoId } = item;
  if (photoId) {
    const file = await store.readPhoto(photoId);
    if (!file) throw new ApiError('photo_unavailable', `file of photo ${photoId} is missing`);
    const context = item.kind === 'completion' ? 'chore' : 'memory';
    await uploadPhoto(api, { id: photoId, context, file });
    // The child can discard the item during a slow upload. An unattached photo is never shown.
    if (!store.findItem(id)) return;
  }
  if (item.kind === 'completion') {
    const body = { id, date, photoId, choreId: item.choreId };
    await unwrapResponse(api.POST('/completions', { body }));
  } else {
    const { memoryKind: kind, text, sealedText } = item;
    const body = { id, date, photoId, kind, text, sealedText };
    await unwrapResponse(api.POST('/memories', { body }));
  }
}

async function deleteRecord(api: ApiClient, { kind, recordId }: QueuedDeletion): Promise<void> {
  const request =
    kind === 'memoryDeletion'
      ? api.DELETE('/memories/{memory_id}', { params: { path: { memory_id: recordId } } })
      : api.DELETE('/completions/{completion_id}', {
          params: { path: { completion_id: recordId } },
        });
  try {
    await unwrapResponse(request);
  } catch (error) {
    // A refusal ends the deletion: the record does not exist, or a parent has decided it.
    if (!isRefusal(error)) throw error;
  }
}

/** True if the server rejected the item itself, so that sending it again would not help. */
export function isRefusal(error: unknown): error is ApiError {
  const isRecoverable =
    isTransientError(error) ||
    hasErrorCode(
      error,
      'unauthenticated',
      'device_removed',
      'plaintext_refused',
      'storage_unavailable',
      'upload_limit_reached',
    );
  return error instanceof ApiError && !isRecoverable;
}
