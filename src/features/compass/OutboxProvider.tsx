import {
  createContext,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useConnection, useIsSocketConnected, useSocketEvent } from '@/api/connection';
import { ApiError, hasErrorCode, isTransientError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useFamilyCipher } from '@/auth/familyCipher';
import { useProfile } from '@/auth/profileHooks';
import type { ChildProfile } from '@/auth/profiles';
import { useRequiredContext } from '@/services/useRequiredContext';

import { createOutboxStorage } from './outboxStorage';
import { useStoreSealedReply } from './queries';
import { appendExchanges, type Exchange, needsSending, type ReplyEvent } from './transcript';

const RESEND_INTERVAL_MILLISECONDS = 10_000;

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

/** State whose exchanges survive a restart or a locked profile for as long as they need sending. */
function usePersistedExchanges() {
  const profile = useProfile() as ChildProfile;
  const [storage] = useState(() => createOutboxStorage(profile));
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void storage.loadExchanges().then((stored) => {
      setExchanges((current) => appendExchanges(stored, current));
      setIsLoaded(true);
    });
  }, [storage]);
  useEffect(() => {
    if (isLoaded) void storage.saveExchanges(exchanges.filter(needsSending));
  }, [storage, isLoaded, exchanges]);

  return [exchanges, setExchanges] as const;
}

/** Sends each of `outgoing` when it appears, and all of them after a reconnection or an interval. */
function useDelivery(outgoing: Exchange[]): void {
  const { socket } = useConnection();
  const isConnected = useIsSocketConnected();
  const sentIds = useRef(new Set<string>());
  const outgoingIds = outgoing.map(({ event }) => event.id).join();

  const sendExchanges = useEffectEvent((skippedIds?: Set<string>) => {
    for (const { event } of outgoing)
      if (!skippedIds?.has(event.id)) socket.sendEvent('compass.send', event);
    sentIds.current = new Set(outgoing.map(({ event }) => event.id));
  });
  useEffect(() => {
    if (!isConnected) return sentIds.current.clear();
    sendExchanges(sentIds.current);
    if (outgoingIds === '') return;
    const timer = setInterval(() => sendExchanges(), RESEND_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [isConnected, outgoingIds]);
}
