/** The gold theme follows Home's status, since a change of weekday makes the server skip a day. */

import type { ReactNode } from 'react';

import { useFamily, useToday } from '@/auth/session';
import { useChildHome, useParentHome } from '@/features/home/queries';
import { advanceChildStatus, advanceFamilyStatus } from '@/features/payday/cachedStatus';
import { ThemeScope, useThemeName } from '@/theme/ThemeScope';

export function ParentPaydayTheme({ children }: { children: ReactNode }) {
  const family = useFamily();
  const today = useToday();
  const { data: home } = useParentHome();
  const isPayday = home && advanceFamilyStatus(home.payday, family, today).isPayday;
  return <PaydayTheme isPayday={isPayday}>{children}</PaydayTheme>;
}

export function ChildPaydayTheme({ children }: { children: ReactNode }) {
  const family = useFamily();
  const today = useToday();
  const { data: home } = useChildHome();
  const isPayday = home && advanceChildStatus(home.payday, family, today).isPayday;
  return <PaydayTheme isPayday={isPayday}>{children}</PaydayTheme>;
}

function PaydayTheme({ isPayday, children }: { isPayday?: boolean; children: ReactNode }) {
  const deviceThemeName = useThemeName();
  return <ThemeScope name={isPayday ? 'gold' : deviceThemeName}>{children}</ThemeScope>;
}
