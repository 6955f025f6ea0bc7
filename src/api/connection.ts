import { createContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/services/useRequiredContext';

import type { AccessTokenSource, ApiClient } from './client';
import type { EventSocket } from './socket';

/** The open profile's link to the server. Without a profile, only `api` is usable. */
export interface Connection {
  api: ApiClient;
  socket: EventSocket;
  tokenSource: AccessTokenSource;
}

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, 'ConnectionContext');
}

export function useSocketEvent<Data>(type: string, listener: (data: Data) => void): void {
  const { socket } = useConnection();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.addListener<Data>(type, (data) => handleEvent(data)), [socket, type]);
}

export function useIsSocketConnected(): boolean {
  const { socket } = useConnection();
  return useSyncExternalStore(
    (onChange) => {
      const removers = ['ready', 'closed'].map((type) => socket.addListener(type, onChange));
      return () => removers.forEach((removeListener) => removeListener());
    },
    () => socket.isConnected,
  );
}
