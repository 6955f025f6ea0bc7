import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';

import { useIsSocketConnected } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { useFamilyCipher } from '@/auth/familyCipher';

import { useOutbox } from './OutboxProvider';
import {
  findPreviousMessageId,
  listUnclassifiedExchanges,
  mergeTranscript,
  selectRecentTurns,
} from './transcript';

/** The stored history joined with the outbox, and the actions that add to it. */
export function useConversation(pages: Schemas['CompassHistoryPage'][] | undefined) {
  const isConnected = useIsSocketConnected();
  const cipher = useFamilyCipher();
  const { exchanges, addExchanges, retryExchange } = useOutbox();

  const stored = useMemo(
    () =>
      (pages ?? [])
        .flatMap(({ items }) => items)
        .map((message) => ({ ...message, text: cipher.decodeText(message.id, message) }))
        .reverse(),
    [cipher, pages],
  );
  const messages = useMemo(() => mergeTranscript(stored, exchanges), [exchanges, stored]);
  useEffect(() => addExchanges(listUnclassifiedExchanges(stored)), [addExchanges, stored]);

  function sendMessage(text: string): void {
    const id = randomUUID();
    const time = Date.now();
    const event = {
      id,
      text,
      sealedText: cipher.encodeText(id, text)?.sealedText ?? null,
      previousMessageId: findPreviousMessageId(messages, time),
      recentTurns: selectRecentTurns(messages, time),
    };
    addExchanges([{ event, createdAt: new Date(time).toISOString() }]);
  }

  return {
    messages,
    hasExchanges: exchanges.length > 0,
    quickReplies: exchanges.at(-1)?.answer?.quickReplies ?? [],
    isTyping: isConnected && messages.some(({ isUnanswered }) => isUnanswered),
    sendMessage,
    retryMessage: retryExchange,
  };
}
