import { screen } from '@testing-library/react-native';

import { BALANCES, createFamilyPaydayStatus, createStreakSummary } from '@/testing/homeData';
import { MAYA, renderScreen, TODAY } from '@/testing/renderScreen';

import { ChildDetailScreen } from './ChildDetailScreen';
import { ParentHomeScreen } from './ParentHomeScreen';

const NO_APPROVALS = {
  choreCount: 0,
  photoCount: 0,
  bookingCount: 0,
  cardCount: 0,
  paymentCount: 0,
};
const OVERVIEW = {
  child: MAYA,
  balances: BALANCES,
  streak: createStreakSummary(),
  progress: { doneCount: 2, totalCount: 3 },
  hasDevice: true,
};
const HOME = {
  alerts: { items: [], totalCount: 0 },
  approvals: NO_APPROVALS,
  payday: createFamilyPaydayStatus(),
  familyStreakLength: 6,
  hasChores: true,
  children: [OVERVIEW],
};

function renderHome(overrides = {}, family = {}) {
  return renderScreen(ParentHomeScreen, {
    family,
    routes: { 'GET /home/parent': { ...HOME, ...overrides } },
  });
}

function renderDetail(childId) {
  return renderScreen(ChildDetailScreen, {
    params: { childId },
    routes: { 'GET /home/parent': HOME },
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T17:00:00Z`) });
});

test('a child card shows progress and balances', async () => {
  await renderHome();

  expect(await screen.findByTestId('child-card')).toHaveTextContent(
    /2 of 3 chores done today.*85.*£14\.20.*£38\.50/,
  );
});

test('progress from an earlier date is hidden', async () => {
  const streak = createStreakSummary({ today: '2027-01-10', monday: '2027-01-04' });

  await renderHome({ children: [{ ...OVERVIEW, streak }] });

  expect(await screen.findByTestId('child-card')).not.toHaveTextContent(/done today/);
});

test('pending approvals are counted by kind', async () => {
  await renderHome({
    approvals: { ...NO_APPROVALS, choreCount: 2, photoCount: 1, bookingCount: 1 },
  });

  expect(await screen.findByText('2 chores, 1 photo and 1 booking')).toBeOnTheScreen();
});

test('a family without chores is asked for its first', async () => {
  await renderHome({ hasChores: false });

  expect(await screen.findByText('Add your first chore')).toBeOnTheScreen();
});

test('a family with chores and no children is asked for a child', async () => {
  await renderHome({ children: [] }, { children: [] });

  expect(await screen.findByRole('button', { name: 'Add a child' })).toBeOnTheScreen();
});

test('a child without a device gets a pairing prompt', async () => {
  await renderHome({ children: [{ ...OVERVIEW, hasDevice: false }] });

  expect(await screen.findByText('Pair Maya’s device')).toBeOnTheScreen();
});

test('a response from before Payday offers the run on the day', async () => {
  const payday = createFamilyPaydayStatus({ nextPaydayAt: `${TODAY}T00:00:00Z` });

  await renderHome({ payday }, { paydayWeekday: 0 });

  expect(await screen.findByRole('button', { name: 'Run Payday' })).toBeOnTheScreen();
});

test('the detail screen shows the streak of the child', async () => {
  await renderDetail(MAYA.id);

  expect(await screen.findByText('9-day streak')).toBeOnTheScreen();
});

test('the detail screen of a deleted child offers no action', async () => {
  await renderDetail('deleted-id');

  await screen.findByText('This isn’t here any more');
  expect(screen.queryByText('Give bonus tokens')).toBeNull();
});
