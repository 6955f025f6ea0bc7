import { createContext, use, useEffect, useState } from 'react';

import { useApiQuery } from '@/api/hooks';
import { useIsInForeground } from '@/api/network';
import type { Schemas } from '@/api/types';
import { convertToLocalDate, type IsoDate } from '@/i18n/dates';
import { useRequiredContext } from '@/services/useRequiredContext';

export type Family = Schemas['FamilyResponse'];
export type Session = Schemas['SessionResponse'] & { family: Family };

const MILLISECONDS_PER_MINUTE = 60_000;

export const SessionContext = createContext<Session | null>(null);
export const TodayContext = createContext<IsoDate | null>(null);

export function useSessionQuery() {
  return useApiQuery({ key: ['session'], topics: ['family'], persist: true }, (api) =>
    api.GET('/session'),
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** The family's settings and children. It also serves as the `Currency` of the formatters. */
export function useFamily(): Family {
  return useSession().family;
}

export function useOptionalFamily(): Family | undefined {
  return use(SessionContext)?.family;
}

/** Today in the family's time zone. Every query refetches when it changes. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}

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

export function useLocalDate(timeZone: string): IsoDate {
  return convertToLocalDate(useCurrentTime(), timeZone);
}
