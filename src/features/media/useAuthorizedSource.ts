import { useEffect, useMemo, useState } from 'react';

import { useConnection, useIsSocketConnected } from '@/api/connection';

const MAX_ATTEMPT_COUNT = 2;

/** The image loader hides the status code, so the first error is treated as an expired token. */
export function useAuthorizedSource(uri: string) {
  const { tokenSource } = useConnection();
  const isConnected = useIsSocketConnected();
  const [attempt, setAttempt] = useState<{ accessToken: string; number: number } | null>(null);
  const [failures, setFailures] = useState({ count: 0, isConnected });
  // Failures from before a reconnection no longer count.
  const failureCount = failures.isConnected === isConnected ? failures.count : 0;
  const hasFailed = failureCount >= MAX_ATTEMPT_COUNT;

  useEffect(() => {
    if (hasFailed) return;
    void tokenSource
      .getAccessToken()
      // Offline there is no token, but the loader may have the image in its cache.
      .catch(() => '')
      .then((accessToken) => setAttempt({ accessToken, number: failureCount }));
  }, [tokenSource, failureCount, hasFailed]);

  const source = useMemo(
    () =>
      attempt && {
        uri,
        cacheKey: uri,
        headers: { Authorization: `Bearer ${attempt.accessToken}` },
      },
    [uri, attempt],
  );

  function handleError(): void {
    if (attempt && failureCount === 0) tokenSource.discardAccessToken(attempt.accessToken);
    setFailures({ count: failureCount + 1, isConnected });
  }

  return { source, attemptNumber: attempt?.number, hasFailed, handleError };
}
