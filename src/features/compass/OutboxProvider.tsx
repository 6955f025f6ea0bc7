import { createContext, type ReactNode, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSocketEvent } from '@/api/connection';
import { ApiError, hasErrorCode, isTransientError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useFamilyCipher } from '@/auth/familyCipher';
import { useRequiredContext } from '@/services/useRequiredContext';

import { useStoreSealedReply } from './queries';
import { appendExchanges, type Exchange, needsSending, type ReplyEvent } from './transcript';
import { useDelivery } from './useDelivery';
import { usePersistedExchanges } from './usePersistedExchanges';

interface Outbox {
  /** Oldest first. Answered ones stay until the profile closes, since some are stored nowhere. */
  exchanges: Exchange[];
  /** Sends each exchange whose id is new. */
  addExchanges(additions: Exchange[]): void;
  retryExchange(messageId: string): void;
}

const OutboxContext = createContext<Outbox | null>(null);

/**
 * Delivers the child's messages on any screen. A message is resent under the same id, after each
 * restart and reconnection and at intervals, until the server has classified or refused it.
 */
export function OutboxProvider({ children }: { children: ReactNode }) {
  const cipher = useFamilyCipher();
  const sealingMutation = useStoreSealedReply();
  const [exchanges, setExchanges] = usePersistedExchanges();
  useDelivery(exchanges.filter(needsSending));

  const actions = useMemo(() => {
    const updateExchange = (id: string, changes: Partial<Exchange>) =>
      setExchanges((current) =>
        current.map((item) => (item.event.id === id ? { ...item, ...changes } : item)),
      );
    return {
      updateExchange,
      addExchanges: (additions: Exchange[]) =>
        setExchanges((current) => appendExchanges(current, additions)),
      retryExchange: (id: string) => updateExchange(id, { refusal: undefined }),
    };
  }, [setExchanges]);

  useSocketEvent<ReplyEvent>('compass.reply', (answer) => {
    const { id, text } = answer.reply;
    const exchange = exchanges.find(({ event }) => event.id === answer.messageId);
    if (exchange?.answer?.reply.text !== text) AccessibilityInfo.announceForAccessibility(text);
    actions.updateExchange(answer.messageId, { answer, refusal: undefined });
    const sealedText = answer.needsSealing && cipher.encodeText(id, text)?.sealedText;
    if (sealedText) sealingMutation.mutate({ replyId: id, sealedText });
  });

  useSocketEvent<Schemas['ErrorResponse'] & { id: string }>('error', ({ id, code, message }) => {
    const refusal = new ApiError(code, message);
    if (!isTransientError(refusal) && !hasErrorCode(refusal, 'unauthenticated'))
      actions.updateExchange(id, { refusal });
  });

  const outbox = useMemo(() => ({ exchanges, ...actions }), [exchanges, actions]);
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxContext');
}
