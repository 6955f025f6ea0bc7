import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderScreen } from '@/testing/renderScreen';

import { Screen } from './Screen';

afterEach(() => jest.restoreAllMocks());

test('Android’s back button calls the onBack of a screen with steps', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  await renderScreen(() => <Screen onBack={onBack} />);
  await screen.findByRole('button', { name: 'Back' });

  // React Native calls the newest listener first, and stops at one that returns true.
  const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
  listeners.find((listener) => listener());

  expect(onBack).toHaveBeenCalledTimes(1);
});
