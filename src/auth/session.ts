import { createContext, use } from 'react';

import { useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import type { IsoDate } from '@/i18n/dates';
import { useRequiredContext } from '@/services/useRequiredContext';

export type Family = Schemas['FamilyResponse'];
export type Session = Schemas['SessionResponse'] & { family: Family };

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
