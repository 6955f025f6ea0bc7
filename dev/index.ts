import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import type { AppServices } from '@/services/appServices';

import { createFakeBilling } from './standIns/billing';
import { createBrowserServices } from './standIns/browserServices';

/** The dev API listens on the host that serves the bundle, one port higher. */
function deriveApiUrl(bundleHost: string): string {
  const { hostname, port } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}

function createDevServices(): AppServices {
  if (Platform.OS === 'web') {
    return createBrowserServices(deriveApiUrl(window.location.host));
  }
  // Loaded here because some native modules throw when a browser imports them.
  const { createDeviceServices } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@/services/deviceServices') as typeof import('@/services/deviceServices');
  const apiUrl = deriveApiUrl(Constants.expoConfig?.hostUri ?? '');
  const services = createDeviceServices(apiUrl);
  return {
    ...services,
    // Expo Go has no store module, and on Android it throws when asked for a push token.
    billing: createFakeBilling(),
    pushNotifications: {
      ...services.pushNotifications,
      getToken: async () => `${Platform.OS}:${Constants.sessionId}`,
    },
  };
}

registerRootComponent(createApp(createDevServices()));
