import type { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';

export type StoredMessage = Schemas['CompassMessageResponse'];

/** The data of `compass.send`. */
export interface SendEvent {
  id: string;
  text: string;
  sealedText: string | null;
  /** Keeps a message in its conversation, however late it reaches the server. */
  previousMessageId?: string;
  recentTurns: { sender: StoredMessage['sender']; text: string }[];
}

/** The data of `compass.reply`. */
export interface ReplyEvent {
  messageId: string;
  reply: StoredMessage & { text: string };
  quickReplies: string[];
  needsResend: boolean;
  needsSealing: boolean;
}

/** A message from this device, and its outcome. */
export interface Exchange {
  event: SendEvent;
  createdAt: string;
  answer?: ReplyEvent;
  refusal?: ApiError;
}

/** A bubble. `text` is null if this device cannot decrypt it. */
export interface ChatMessage extends Pick<StoredMessage, 'id' | 'sender' | 'text' | 'createdAt'> {
  riskLevel?: StoredMessage['riskLevel'];
  activity?: StoredMessage['activity'];
  isBreakSuggested?: boolean;
  isUnanswered?: boolean;
  refusal?: ApiError;
}

export const MESSAGE_LIMITS = { maxLength: 1000 };

const MAX_TURN_COUNT = 30;
const MAX_TURN_AGE_MILLISECONDS = 30 * 60_000;
// With the message and its envelope, this keeps a frame under the server's 32 KiB.
const MAX_TOTAL_TURN_LENGTH = 6000;

/** Replaces control characters and unpaired surrogates, which the server cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(/[\u0000-\u0009\u000b-\u001f\ud800-\udfff]/gu, ' ').trim();
}

export function needsSending({ answer, refusal }: Exchange): boolean {
  return !refusal && (!answer || answer.needsResend);
}

function convertExchange({ event, createdAt, answer, refusal }: Exchange): ChatMessage[] {
  const { id, text } = event;
  const message = { id, text, createdAt, refusal, isUnanswered: !answer && !refusal };
  return [{ ...message, sender: 'child' }, ...(answer ? [{ ...answer.reply, createdAt }] : [])];
}

/** Returns the stored messages followed by the exchanges, oldest first and without duplicates. */
export function mergeTranscript(stored: ChatMessage[], exchanges: Exchange[]): ChatMessage[] {
  const live = exchanges.flatMap(convertExchange);
  const liveIds = new Set(live.map(({ id }) => id));
  // A stored reply whose event is still on its way would otherwise precede its message.
  const earlier = stored.filter(
    ({ id, sender }, index) =>
      !liveIds.has(id) && !(sender === 'compass' && liveIds.has(stored[index - 1]?.id ?? '')),
  );
  return [...earlier, ...live];
}

/** Appends the `additions` whose ids are new. Returns `exchanges` itself if there are none. */
export function appendExchanges(exchanges: Exchange[], additions: Exchange[]): Exchange[] {
  const ids = new Set(exchanges.map(({ event }) => event.id));
  const newExchanges = additions.filter(({ event }) => !ids.has(event.id));
  return newExchanges.length > 0 ? [...exchanges, ...newExchanges] : exchanges;
}

function isExpired({ createdAt }: ChatMessage, time: number): boolean {
  return time - Date.parse(createdAt) > MAX_TURN_AGE_MILLISECONDS;
}

/** Returns the id of the child's latest message, if a message at `time` continues from it. */
export function findPreviousMessageId(messages: ChatMessage[], time: number): string | undefined {
  const message = messages.filter(({ sender, refusal }) => sender === 'child' && !refusal).at(-1);
  return message && !isExpired(message, time) ? message.id : undefined;
}

/** Returns the latest readable turns before `time`, oldest first, as context for a message. */
export function selectRecentTurns(messages: ChatMessage[], time: number): SendEvent['recentTurns'] {
  const turns: SendEvent['recentTurns'] = [];
  let totalLength = 0;
  for (const message of messages.slice(-MAX_TURN_COUNT).reverse()) {
    const { sender, text, refusal } = message;
    if (!text || refusal) continue;
    totalLength += text.length;
    if (isExpired(message, time) || totalLength > MAX_TOTAL_TURN_LENGTH) break;
    turns.unshift({ sender, text });
  }
  return turns;
}

/** Returns the encrypted messages that the server failed to classify and cannot read again. */
export function listUnclassifiedExchanges(stored: StoredMessage[]): Exchange[] {
  return stored.flatMap(({ id, text, sealedText, createdAt, isClassificationPending }, index) => {
    if (!isClassificationPending || !sealedText || !text) return [];
    const recentTurns = selectRecentTurns(stored.slice(0, index), Date.parse(createdAt));
    return { event: { id, text, sealedText, recentTurns }, createdAt };
  });
}
