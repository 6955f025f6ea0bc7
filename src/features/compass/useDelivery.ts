import { useEffect, useEffectEvent, useRef } from 'react';

import { useConnection, useIsSocketConnected } from '@/api/connection';

import type { Exchange } from './transcript';

const RESEND_INTERVAL_MILLISECONDS = 10_000;

/** Sends each of `outgoing` when it appears, and all of them after a reconnection or an interval. */
export function useDelivery(outgoing: Exchange[]): void {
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
