import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
  isSoundEnabled: boolean;
}

/** Settings of this device. Change them with `usePreferences.setState`. */
export const usePreferences = create(
  persist<Preferences>(() => ({ appearance: 'system', isSoundEnabled: true }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
