import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useConnection, useIsSocketConnected, useSocketEvent } from '@/api/connection';
import { ApiError, hasErrorCode, isTransientError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useFamilyCipher } from '@/auth/familyCipher';

import { useStoreSealedReply } from './queries';
import {
  type Exchange,
  listUnclassifiedExchanges,
  mergeTranscript,
  needsSending,
  type ReplyEvent,
  selectRecentTurns,
} from './transcript';

const RESEND_INTERVAL_MILLISECONDS = 10_000;

/**
 * The transcript and the action that adds to it. A message is resent under the same id, after each
 * reconnection and at intervals, until the server has classified and answered or refused it.
 */
export function useConversation(pages: Schemas['CompassHistoryPage'][] | undefined) {
  const { socket } = useConnection();
  const isConnected = useIsSocketConnected();
  const cipher = useFamilyCipher();
  const sealingMutation = useStoreSealedReply();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);

  const stored = useMemo(
    () =>
      (pages ?? [])
        .flatMap(({ items }) => items)
        .map((message) => ({ ...message, text: cipher.decodeText(message.id, message) }))
        .reverse(),
    [cipher, pages],
  );
  const messages = useMemo(() => mergeTranscript(stored, exchanges), [exchanges, stored]);
  const unclassified = listUnclassifiedExchanges(stored).filter(
    ({ event }) => !exchanges.some((exchange) => exchange.event.id === event.id),
  );
  const outgoing = [...unclassified, ...exchanges.filter(needsSending)];

  const resendMessages = useEffectEvent(() =>
    outgoing.forEach(({ event }) => socket.sendEvent('compass.send', event)),
  );
  const hasUnclassified = unclassified.length > 0;
  useEffect(() => {
    if (isConnected) resendMessages();
  }, [isConnected, hasUnclassified]);
  useEffect(() => {
    if (outgoing.length === 0) return;
    const timer = setInterval(() => resendMessages(), RESEND_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [outgoing.length]);

  function updateExchange(id: string, changes: Partial<Exchange>): void {
    const resumed = unclassified.filter(({ event }) => event.id === id);
    setExchanges((current) =>
      (current.some(({ event }) => event.id === id) ? current : [...current, ...resumed]).map(
        (exchange) => (exchange.event.id === id ? { ...exchange, ...changes } : exchange),
      ),
    );
  }

  useSocketEvent<ReplyEvent>('compass.reply', (answer) => {
    const { id, text } = answer.reply;
    const exchange = outgoing.find(({ event }) => event.id === answer.messageId);
    if (exchange?.answer?.reply.text !== text) AccessibilityInfo.announceForAccessibility(text);
    updateExchange(answer.messageId, { answer });
    const sealedText = answer.needsSealing && cipher.encodeText(id, text)?.sealedText;
    if (sealedText) sealingMutation.mutate({ replyId: id, sealedText });
  });

  useSocketEvent<Schemas['ErrorResponse'] & { id: string }>('error', ({ id, code, message }) => {
    const refusal = new ApiError(code, message);
    if (!isTransientError(refusal) && !hasErrorCode(refusal, 'unauthenticated'))
      updateExchange(id, { refusal });
  });

  function sendMessage(text: string): void {
    const id = randomUUID();
    const sealedText = cipher.encodeText(id, text)?.sealedText ?? null;
    const event = { id, text, sealedText, recentTurns: selectRecentTurns(messages, Date.now()) };
    setExchanges((current) => [...current, { event, createdAt: new Date().toISOString() }]);
    socket.sendEvent('compass.send', event);
  }

  function retryMessage(id: string): void {
    updateExchange(id, { refusal: undefined });
    const exchange = exchanges.find(({ event }) => event.id === id);
    if (exchange) socket.sendEvent('compass.send', exchange.event);
  }

  return {
    messages,
    quickReplies: exchanges.at(-1)?.answer?.quickReplies ?? [],
    isTyping: isConnected && messages.some(({ isUnanswered }) => isUnanswered),
    sendMessage,
    retryMessage,
  };
}
