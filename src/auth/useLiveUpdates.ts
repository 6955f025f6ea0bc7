import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useConnection, useSocketEvent } from '@/api/connection';
import { useIsInForeground, useIsOnline } from '@/api/network';
import { invalidateTopics } from '@/api/queryClient';
import type { Topic } from '@/api/types';
import type { IsoDate } from '@/i18n/dates';

/** Keeps the socket open while the app is visible and online, and refetches what has changed. */
export function useLiveUpdates(today: IsoDate): void {
  const { socket } = useConnection();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const lastDate = useRef(today);

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    socket.start();
    return () => socket.stop();
  }, [socket, isOnline, isInForeground]);

  useEffect(() => {
    if (lastDate.current !== today) void queryClient.invalidateQueries();
    lastDate.current = today;
  }, [queryClient, today]);

  // Events sent before this connection opened are lost.
  useSocketEvent('ready', () => void queryClient.invalidateQueries());
  useSocketEvent<{ topics: Topic[] }>(
    'data.changed',
    ({ topics }) => void invalidateTopics(queryClient, topics),
  );
}
