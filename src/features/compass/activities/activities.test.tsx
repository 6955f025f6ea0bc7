import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';

import { BreathingScreen } from './BreathingScreen';
import { FriendScriptScreen } from './FriendScriptScreen';
import { WorryPlanScreen } from './WorryPlanScreen';

afterEach(() => jest.useRealTimers());

test('breathing finishes after five breaths', async () => {
  await renderScreen(BreathingScreen, { role: 'child' });
  const startButton = await screen.findByText('Start');
  jest.useFakeTimers();

  fireEvent.press(startButton);
  for (let stepIndex = 0; stepIndex < 10; stepIndex += 1) {
    expect(screen.queryByText('All done')).toBeNull();
    act(() => jest.advanceTimersByTime(5000));
  }

  expect(screen.getByText('All done')).toBeOnTheScreen();
});

test('the worry plan repeats the choices', async () => {
  await renderScreen(WorryPlanScreen, { role: 'child' });
  const choices = ['Ask for a small light', 'A teacher', 'Tomorrow'];

  for (const choice of ['Bedtime or the dark', ...choices])
    await userEvent.press(screen.getByText(choice));

  expect(screen.getByText('Your plan')).toBeOnTheScreen();
  for (const choice of choices) expect(screen.getByText(choice)).toBeOnTheScreen();
});

test('a situation with a friend gives words to say', async () => {
  await renderScreen(FriendScriptScreen, { role: 'child' });

  await userEvent.press(screen.getByText('We fell out'));

  expect(screen.getByText('“Can we start again?”')).toBeOnTheScreen();
});
