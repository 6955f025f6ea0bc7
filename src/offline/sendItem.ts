import { type ApiClient, unwrapResponse } from '@/api/client';
import { ApiError, hasErrorCode, isTransientError } from '@/api/errors';

import type { QueuedItem } from './queuedItems';
import type { QueueStore } from './queueStore';
import { uploadPhoto } from './uploads';

/** Uploads the item's photo, then creates or deletes its record. Each step is safe to repeat. */
export async function sendItem(api: ApiClient, store: QueueStore, item: QueuedItem): Promise<void> {
  if (item.kind === 'memoryDeletion') return deleteMemory(api, item.memoryId);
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

async function deleteMemory(api: ApiClient, memoryId: string): Promise<void> {
  const params = { path: { memory_id: memoryId } };
  try {
    await unwrapResponse(api.DELETE('/memories/{memory_id}', { params }));
  } catch (error) {
    // The entry never reached the server, or an earlier attempt deleted it.
    if (!hasErrorCode(error, 'not_found')) throw error;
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
