import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Fragment } from 'react';

import { ConnectionProvider } from '@/auth/ConnectionProvider';
import { ActiveProfileContext, ProfileStoreContext } from '@/auth/profileHooks';
import { ProfileStore } from '@/auth/profileStore';
import { SessionContext, TodayContext } from '@/auth/session';
import { ServicesContext } from '@/services/appServices';

import { API_URL, createMemoryStorage, installFakeServer } from './fakeServer';

export const TODAY = '2027-01-11';
export const MAYA = {
  id: 'maya-id',
  name: 'Maya',
  avatar: 'fox',
  birthYear: 2018,
  isCompassEnabled: true,
};
export const ADA = { id: 'ada-id', displayName: 'Ada', role: 'owner' };
export const FAMILY = {
  id: 'family-id',
  name: 'The Okafors',
  timeZone: 'Europe/London',
  country: 'GB',
  currency: 'GBP',
  currencyDecimals: 2,
  isCurrencyLocked: false,
  paydayWeekday: 4,
  autoSavePercent: 10,
  rateTokenCount: 10,
  rateAmount: 100,
  trialEndsAt: '2027-01-18T12:00:00Z',
  isLapsed: false,
  consentedAt: '2027-01-11T12:00:00Z',
  privateMode: false,
  privateKeyId: null,
  children: [MAYA],
};
export const PROFILES = {
  parent: { role: 'parent', id: ADA.id, name: 'Ada', refreshToken: 'refresh', isLocked: false },
  child: {
    role: 'child',
    id: MAYA.id,
    name: 'Maya',
    avatar: 'fox',
    country: 'GB',
    deviceSecret: 'secret',
    refreshToken: 'refresh',
    pinVerifier: null,
    pinFailureCount: 0,
    lockedUntil: null,
  },
};

const Stack = createNativeStackNavigator();

/** Renders a screen inside the app's providers, against the fake server's `routes`. */
export async function renderScreen(
  Component,
  { role = 'parent', params, routes = {}, family = {}, services = {}, Provider = Fragment } = {},
) {
  const requests = installFakeServer(routes);
  const appServices = {
    apiUrl: API_URL,
    deviceName: 'Test phone',
    secureStorage: createMemoryStorage(),
    ...services,
  };
  const profileStore = new ProfileStore(appServices.secureStorage);
  const profile = PROFILES[role];
  if (profile) {
    await profileStore.saveProfile(profile);
    profileStore.accessTokens.set(profile.id, 'access');
  }
  const session = profile && {
    deviceId: 'device-id',
    email: 'ada@example.com',
    parents: [ADA],
    family: { ...FAMILY, ...family },
  };

  render(
    <ServicesContext value={appServices}>
      <ProfileStoreContext value={profileStore}>
        <ConnectionProvider profileId={profile?.id}>
          <ActiveProfileContext value={profile ?? null}>
            <SessionContext value={session ?? null}>
              <TodayContext value={TODAY}>
                <NavigationContainer onUnhandledAction={jest.fn()}>
                  <Provider>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                      <Stack.Screen name="Screen" component={Component} initialParams={params} />
                    </Stack.Navigator>
                  </Provider>
                </NavigationContainer>
              </TodayContext>
            </SessionContext>
          </ActiveProfileContext>
        </ConnectionProvider>
      </ProfileStoreContext>
    </ServicesContext>,
  );
  return { requests, profileStore };
}
