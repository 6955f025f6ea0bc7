import { useEffect, useState } from 'react';

import { useIsInForeground } from '@/api/network';

const MILLISECONDS_PER_MINUTE = 60_000;

/** The time in milliseconds, updated at each full interval and on return to the foreground. */
export function useCurrentTime(intervalMilliseconds = MILLISECONDS_PER_MINUTE): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const isInForeground = useIsInForeground();
  useEffect(() => {
    const nextTick = (Math.floor(currentTime / intervalMilliseconds) + 1) * intervalMilliseconds;
    const timer = setTimeout(
      () => setCurrentTime(Math.max(Date.now(), nextTick)),
      nextTick - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [currentTime, intervalMilliseconds, isInForeground]);
  return currentTime;
}
