import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { MAYA, renderScreen, TODAY } from '@/testing/renderScreen';

import { StreakScreen } from './StreakScreen';

const PAUSE_ROUTE = `POST /children/${MAYA.id}/streak-pauses`;

function renderStreak({ summary = {}, routes = {}, ...options } = {}) {
  const details = {
    summary: {
      today: TODAY,
      length: 5,
      bestLength: 8,
      shieldCount: 0,
      daysUntilShield: 2,
      reachedMilestoneCount: 1,
      nextMilestone: 7,
      isPaused: false,
      week: [],
      notice: null,
      familyLength: 4,
      ...summary,
    },
    milestones: [3, 7, 14],
    maxShieldCount: 3,
    firstDate: '2027-01-01',
    monthDays: [{ date: '2027-01-10', status: 'shielded' }],
    pauses: [],
    pauseStartDates: { earliest: '2026-12-28', latest: '2027-04-11' },
  };
  return renderScreen(StreakScreen, {
    params: { childId: MAYA.id },
    routes: { [`GET /children/${MAYA.id}/streak`]: details, ...routes },
    services: { datePicker: {} },
    ...options,
  });
}

async function submitPause() {
  await userEvent.press(await screen.findByRole('button', { name: 'Pause the streak' }));
  await userEvent.press(screen.getByRole('button', { name: 'Less: How long' }));
  await userEvent.press(screen.getByRole('button', { name: 'Pause' }));
}

test('a calendar day names its status for screen readers', async () => {
  await renderStreak();

  expect(await screen.findByLabelText(/10 January: Shield used/)).toBeOnTheScreen();
});

test('a milestone of an earlier streak stays reached', async () => {
  await renderStreak();

  expect(await screen.findByLabelText('7 days: reached')).toBeOnTheScreen();
});

test.each([
  ['shield_used', /A shield covered Sunday/],
  ['reset', /You kept it going for 5 days/],
])('a child is told about a %s', async (kind, expectedText) => {
  await renderStreak({
    role: 'child',
    summary: { notice: { kind, date: '2027-01-10', length: 5 } },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a child has no pause button', async () => {
  await renderStreak({ role: 'child' });
  await screen.findByText('5-day streak');

  expect(screen.queryByRole('button', { name: 'Pause the streak' })).toBeNull();
});

test('a parent pauses for the chosen number of days', async () => {
  const { requests } = await renderStreak({ routes: { [PAUSE_ROUTE]: {} } });

  await submitPause();

  await waitFor(() =>
    expect(requests.at(-1).body).toMatchObject({ startDate: TODAY, dayCount: 6 }),
  );
});

test('a refused pause keeps the input', async () => {
  await renderStreak({ routes: { [PAUSE_ROUTE]: createErrorResponse('pause_overlaps') } });

  await submitPause();

  await screen.findByText(/already paused/);
  expect(screen.getByText('6 days')).toBeOnTheScreen();
});

test('a lapsed family cannot pause', async () => {
  await renderStreak({ family: { isLapsed: true } });

  expect(await screen.findByRole('button', { name: 'Pause the streak' })).toBeDisabled();
});

test('pausing the missed days covers the reset to yesterday', async () => {
  const { requests } = await renderStreak({
    summary: { length: 0, notice: { kind: 'reset', date: '2027-01-08', length: 5 } },
    routes: { [PAUSE_ROUTE]: {} },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Pause the missed days' }));
  await userEvent.press(screen.getByRole('button', { name: 'Pause' }));

  await waitFor(() =>
    expect(requests.at(-1).body).toMatchObject({ startDate: '2027-01-08', dayCount: 3 }),
  );
});

test.each([
  [{ length: 5, isPaused: true }, 'Paused, so the streak is safe'],
  [{ length: 0, isPaused: true }, 'Paused days never count as missed'],
  [{ length: 0, week: [{ date: TODAY, status: 'pending' }] }, 'An approved chore lights the flame'],
])('the summary %j has the hint "%s"', async (summary, expectedText) => {
  await renderStreak({ summary });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
