import { useMemo } from 'react';
import { useStore } from 'zustand';

import { ConnectionProvider } from '@/auth/ConnectionProvider';
import { ActiveProfileContext, useProfile, useProfileStore } from '@/auth/profileHooks';
import { type Session, SessionContext, TodayContext, useSessionQuery } from '@/auth/session';
import { useBackgroundLock } from '@/auth/useBackgroundLock';
import { useLiveUpdates } from '@/auth/useLiveUpdates';
import { useRevocationSender } from '@/auth/useRevocationSender';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { convertToLocalDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { useCurrentTime } from '@/services/useCurrentTime';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { ChildTabs } from './ChildTabs';
import { ParentTabs } from './ParentTabs';
import { ChildPaydayTheme, ParentPaydayTheme } from './PaydayTheme';
import { RoleNavigator } from './RoleNavigator';

/** Chooses the navigator from the open profile. Changing profile discards all screen state. */
export function RootNavigator() {
  const store = useProfileStore();
  const { profiles, activeProfileId } = useStore(store.state);
  const profile = profiles.find(({ id }) => id === activeProfileId);
  useBackgroundLock(store, profile?.role === 'child');
  useRevocationSender(store, useServices().apiUrl);

  return (
    <ConnectionProvider key={profile?.id} profileId={profile?.id}>
      {profile ? (
        <ActiveProfileContext value={profile}>
          <ProfileNavigator />
        </ActiveProfileContext>
      ) : (
        <RoleNavigator role="signedOut" initialRouteName="Start" />
      )}
    </ConnectionProvider>
  );
}

function ProfileNavigator() {
  const store = useProfileStore();
  const sessionQuery = useSessionQuery();
  const { data } = sessionQuery;
  const session = useMemo(() => data?.family && { ...data, family: data.family }, [data]);

  if (session) return <FamilyNavigator session={session} />;
  if (data) return <RoleNavigator role="setup" initialRouteName="FamilySetup" />;
  return (
    <Screen
      title={translateMessage('common.appName')}
      footer={
        (sessionQuery.isError || sessionQuery.isPaused) && (
          <Button
            variant="outline"
            label={translateMessage('settings.switchProfile')}
            onPress={() => void store.activateProfile(null)}
          />
        )
      }
    >
      <QueryBoundary query={sessionQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}

function FamilyNavigator({ session }: { session: Session }) {
  const { role } = useProfile();
  const today = convertToLocalDate(useCurrentTime(), session.family.timeZone);
  useLiveUpdates(today);

  return (
    <SessionContext value={session}>
      <TodayContext value={today}>
        {role === 'parent' ? (
          <ParentPaydayTheme>
            <RoleNavigator
              role="parent"
              initialRouteName="ParentTabs"
              extraScreens={{ ParentTabs }}
            />
          </ParentPaydayTheme>
        ) : (
          <ChildPaydayTheme>
            <RoleNavigator role="child" initialRouteName="ChildTabs" extraScreens={{ ChildTabs }} />
          </ChildPaydayTheme>
        )}
      </TodayContext>
    </SessionContext>
  );
}
