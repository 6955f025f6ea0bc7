import './theme/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { observeDeviceState } from './api/network';
import { ProfileStoreContext } from './auth/profileHooks';
import { ProfileStore } from './auth/profileStore';
import { registerReminderCleanup } from './features/reminders/reminderSettings';
import { ErrorBoundary, FailureScreen } from './navigation/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { registerPhotoCleanup } from './offline/photoCleanup';
import { type AppServices, ServicesContext } from './services/appServices';
import { usePreferences } from './services/preferences';
import { fontAssets } from './theme/fonts';
import { ThemeScope } from './theme/ThemeScope';
import { ModalQueueProvider } from './ui/ModalLayer';

/** Loads the fonts and profiles behind the splash screen. The system font replaces a failed one. */
function useStartup(profileStore: ProfileStore) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areProfilesLoaded = useStore(profileStore.state, ({ isLoaded }) => isLoaded);
  const [attempt, setAttempt] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const isSettled = (areFontsLoaded || fontError !== null) && (areProfilesLoaded || hasFailed);

  useEffect(() => {
    profileStore.loadProfiles().catch(() => setHasFailed(true));
  }, [profileStore, attempt]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return { isSettled, areProfilesLoaded, retryStartup: () => setAttempt(attempt + 1) };
}

/** Returns the root component for the services that an entry point supplies. */
export function createApp(services: AppServices): ComponentType {
  const profileStore = new ProfileStore(services.secureStorage);
  void SplashScreen.preventAutoHideAsync();
  registerPhotoCleanup(profileStore, services.photoFiles);
  registerReminderCleanup(profileStore, services.reminders);
  observeDeviceState();

  return function App() {
    const { isSettled, areProfilesLoaded, retryStartup } = useStartup(profileStore);
    const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
    const { appearance } = usePreferences();

    if (!isSettled) return null;
    return (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <ProfileStoreContext value={profileStore}>
              <ThemeScope name={appearance === 'system' ? systemThemeName : appearance}>
                <View className="flex-1 bg-background">
                  <ErrorBoundary>
                    <ModalQueueProvider>
                      {areProfilesLoaded ? (
                        <RootNavigator />
                      ) : (
                        <FailureScreen onRetry={retryStartup} />
                      )}
                    </ModalQueueProvider>
                  </ErrorBoundary>
                </View>
              </ThemeScope>
            </ProfileStoreContext>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
