import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useBackgroundLock } from './useBackgroundLock';

test.each([
  [59, 0],
  [60, 1],
])('%i seconds in the background lock the profile %i times', (seconds, expectedLockCount) => {
  jest.useFakeTimers();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const store = { activateProfile: jest.fn() };
  renderHook(() => useBackgroundLock(store, true));
  const changeAppState = addEventListener.mock.lastCall[1];

  changeAppState('background');
  jest.advanceTimersByTime(seconds * 1000);
  changeAppState('active');

  expect(store.activateProfile).toHaveBeenCalledTimes(expectedLockCount);
});
