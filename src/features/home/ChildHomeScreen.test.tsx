import { screen } from '@testing-library/react-native';

import { OfflineQueueProvider } from '@/offline/OfflineQueueProvider';
import { createChildHome, createChildPaydayStatus, createStreakSummary } from '@/testing/homeData';
import { renderScreen, TODAY } from '@/testing/renderScreen';

import { ChildHomeScreen } from './ChildHomeScreen';

function renderHome(overrides = {}, family = {}) {
  return renderScreen(ChildHomeScreen, {
    role: 'child',
    Provider: OfflineQueueProvider,
    family,
    routes: { 'GET /home/child': createChildHome(overrides) },
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T17:00:00Z`) });
});

test.each(['9-day streak', 'Payday in 3 days 7 hours', 'Make your bed', '£14.20', '£38.50'])(
  'an ordinary day shows "%s"',
  async (expectedText) => {
    await renderHome();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a response from before Payday shows Payday on the day', async () => {
  const payday = createChildPaydayStatus({ nextPaydayAt: `${TODAY}T00:00:00Z` });

  await renderHome({ payday }, { paydayWeekday: 0 });

  expect(await screen.findByText('You earned £8.50')).toBeOnTheScreen();
});

test('a response from an earlier Payday shows the countdown', async () => {
  await renderHome({ payday: createChildPaydayStatus({ isPayday: true }) });

  expect(await screen.findByText('Payday in 3 days 7 hours')).toBeOnTheScreen();
});

test('a response from last week shows this week in the streak card', async () => {
  await renderHome({ streak: createStreakSummary({ today: '2027-01-10', monday: '2027-01-04' }) });

  expect(await screen.findAllByLabelText(/: Nothing yet$/)).toHaveLength(7);
});

test('a child without chores is offered a memory for the streak', async () => {
  await renderHome({ agenda: { occurrences: [], upcoming: [] } });

  expect(await screen.findByRole('button', { name: 'Add a memory' })).toBeOnTheScreen();
});
