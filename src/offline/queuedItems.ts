import { ApiError, type ErrorCode } from '@/api/errors';
import type { StoredText } from '@/auth/familyCipher';
import type { IsoDate } from '@/i18n/dates';

export interface CompletionContent {
  kind: 'completion';
  choreId: string;
  /** Shown while the item is queued. It is not sent. */
  title: string;
}

export interface MemoryContent extends StoredText {
  kind: 'memory';
  memoryKind: 'gratitude' | 'moment';
}

export interface DeletionContent {
  kind: 'completionDeletion' | 'memoryDeletion';
  recordId: string;
}

export interface QueueFields {
  /** A created record gets the same id on the server, so that sending twice creates one. */
  id: string;
  /** The date in the family's time zone. */
  date: IsoDate;
  photoId: string | null;
  sequenceNumber: number;
  /** Set once the server has refused the item. It is then kept, but not sent again. */
  refusal: { code: ErrorCode; details: ApiError['details'] } | null;
}

export type QueuedCompletion = CompletionContent & QueueFields;
export type QueuedMemory = MemoryContent & QueueFields;
export type QueuedDeletion = DeletionContent & QueueFields;
export type QueuedItem = QueuedCompletion | QueuedMemory | QueuedDeletion;

export type NewItem = (CompletionContent | MemoryContent | DeletionContent) &
  Pick<QueueFields, 'id' | 'date'> & {
    /** A temporary file. The queue keeps a copy and deletes this one. */
    photoUri?: string | null;
  };

/** Returns the refusal as an error for `ErrorNotice` or `translateError`, or null. */
export function getRefusalError({ id, refusal }: QueuedItem): ApiError | null {
  return refusal && new ApiError(refusal.code, `item ${id} was refused`, {}, refusal.details);
}

export function isDeletion(item: QueuedItem): item is QueuedDeletion {
  return 'recordId' in item;
}

export function hasPlaintext(item: QueuedItem): item is QueuedMemory & { text: string } {
  return item.kind === 'memory' && item.text !== null;
}
