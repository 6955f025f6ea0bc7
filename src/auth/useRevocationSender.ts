import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createApiClient, unwrapResponse } from '@/api/client';
import { useIsInForeground, useIsOnline } from '@/api/network';

import type { ProfileStore } from './profileStore';

const RETRY_DELAY_MILLISECONDS = 30_000;

/** Sends the store's pending revocations in order, while the app is visible and online. */
export function useRevocationSender(store: ProfileStore, apiUrl: string): void {
  const token = useStore(store.state, ({ pendingRevocations }) => pendingRevocations[0]);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!token || !isOnline || !isInForeground) return;
    const sendRevocation = () =>
      unwrapResponse(createApiClient(apiUrl).POST('/auth/sign-out', { body: { token } }))
        .then(() => store.dequeueRevocation(token))
        .catch(() => {}); // The token stays queued, and the timer sends it again.
    void sendRevocation();
    const timer = setInterval(sendRevocation, RETRY_DELAY_MILLISECONDS);
    return () => clearInterval(timer);
  }, [store, apiUrl, token, isOnline, isInForeground]);
}
