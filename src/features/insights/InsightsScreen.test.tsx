import { screen, userEvent } from '@testing-library/react-native';

import { MAYA, renderScreen } from '@/testing/renderScreen';

import { InsightsScreen } from './InsightsScreen';

const EMPTY_WEEK = { weekStart: '2027-01-11', choreCount: 0, earned: 0, saved: 0, spent: 0 };
const WEEKS = [
  { ...EMPTY_WEEK, weekStart: '2027-01-04', earned: 1200 },
  { ...EMPTY_WEEK, earned: 300 },
];

function renderInsights(weeks) {
  return renderScreen(InsightsScreen, {
    params: { childId: MAYA.id },
    routes: { [`GET /children/${MAYA.id}/insights`]: { weeks } },
  });
}

test('a chart totals its weeks', async () => {
  await renderInsights(WEEKS);

  expect(await screen.findByText('£15.00 in 2 weeks')).toBeOnTheScreen();
});

test('selecting the previous week shows its value', async () => {
  await renderInsights(WEEKS);

  await userEvent.press(await screen.findByRole('button', { name: 'Previous week' }));

  expect(screen.getByText('£12.00')).toBeOnTheScreen();
});

test('weeks without activity show the empty state', async () => {
  await renderInsights([EMPTY_WEEK]);

  expect(await screen.findByText('Nothing to chart yet')).toBeOnTheScreen();
});
