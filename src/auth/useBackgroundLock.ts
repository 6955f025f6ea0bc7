import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ProfileStore } from './profileStore';

const LOCK_DELAY_MILLISECONDS = 60_000;

/** Closes a child's profile when the app returns after a minute or more in the background. */
export function useBackgroundLock(store: ProfileStore, isChildProfileOpen: boolean): void {
  useEffect(() => {
    if (!isChildProfileOpen) return;
    // Timers stop in the background, so the elapsed time is measured on return.
    let backgroundStartTime: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundStartTime ??= Date.now();
      if (state !== 'active' || backgroundStartTime === null) return;
      if (Date.now() - backgroundStartTime >= LOCK_DELAY_MILLISECONDS)
        void store.activateProfile(null);
      backgroundStartTime = null;
    });
    return () => subscription.remove();
  }, [store, isChildProfileOpen]);
}
