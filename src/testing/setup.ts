import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// jestSetup supplies layout measurements, but its mock of the package itself has no FlashList.
jest.doMock('@shopify/flash-list', () => jest.requireActual('@shopify/flash-list'));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' },
  ],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
jest.mock('expo-audio', () => {
  const createPlayer = () => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  });
  return {
    createAudioPlayer: jest.fn(createPlayer),
    useAudioPlayer: jest.fn(createPlayer),
    setAudioModeAsync: jest.fn(async () => {}),
  };
});
require('react-native-reanimated').setUpTests();

// A suite's first render loads React Native's modules, which outlasts the default of 1 second.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
