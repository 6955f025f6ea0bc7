import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds the device's connectivity and foreground state to TanStack Query. */
export function observeDeviceState(): void {
  // NetInfo's default reachability check calls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
      // iOS reports no connectivity change that happened while the app was suspended.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
