import './theme/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { observeDeviceState } from './api/network';
import { ProfileStoreContext } from './auth/profileHooks';
import { ProfileStore } from './auth/profileStore';
import { registerReminderCleanup } from './features/reminders/reminderSettings';
import { RootNavigator } from './navigation/RootNavigator';
import { registerPhotoCleanup } from './offline/photoCleanup';
import { type AppServices, ServicesContext } from './services/appServices';
import { usePreferences } from './services/preferences';
import { ThemeScope } from './theme/ThemeScope';
import { fontAssets } from './theme/fonts';

/** Returns the root component for the services that an entry point supplies. */
export function createApp(services: AppServices): ComponentType {
  const profileStore = new ProfileStore(services.secureStorage);
  void SplashScreen.preventAutoHideAsync();
  void profileStore.loadProfiles();
  registerPhotoCleanup(profileStore, services.photoFiles);
  registerReminderCleanup(profileStore, services.reminders);
  observeDeviceState();

  return function App() {
    const [areFontsLoaded] = useFonts(fontAssets);
    const areProfilesLoaded = useStore(profileStore.state, ({ isLoaded }) => isLoaded);
    const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
    const { appearance } = usePreferences();
    const isReady = areFontsLoaded && areProfilesLoaded;

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <ProfileStoreContext value={profileStore}>
              <ThemeScope name={appearance === 'system' ? systemThemeName : appearance}>
                <RootNavigator />
              </ThemeScope>
            </ProfileStoreContext>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
