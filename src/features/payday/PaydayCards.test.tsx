import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';

import { ChildPaydayCard, FamilyPaydayCard } from './PaydayCards';

const nextPaydayAt = new Date(Date.now() + 31.5 * 3_600_000).toISOString();

function renderChildCard(overrides = {}) {
  const status = {
    isPayday: false,
    nextPaydayAt,
    tokenCount: 85,
    tokenAmount: 850,
    unpaidTotal: 850,
    paidLine: null,
    ...overrides,
  };
  return renderScreen(() => <ChildPaydayCard status={status} />, { role: 'child' });
}

test('a child sees the value of their tokens and the countdown', async () => {
  await renderChildCard();

  expect(await screen.findByText('85 tokens = £8.50')).toBeOnTheScreen();
  expect(screen.getByText('Payday in 1 day 7 hours')).toBeOnTheScreen();
});

test.each([
  [{}, 'You earned £8.50'],
  [{ paidLine: { tokenCount: 120, total: 1200 } }, 'You got paid £12.00'],
  [{ tokenCount: 0, unpaidTotal: 0 }, 'Every chore helps fill your jar'],
])('on Payday, a child with status %j reads "%s"', async (overrides, expectedText) => {
  await renderChildCard({ isPayday: true, ...overrides });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{}, 'Payday in 1 day 7 hours'],
  [{ isDue: true }, 'Run Payday'],
  [{ isPayday: true, hasRun: true }, 'Payday is done'],
])('a parent with status %j reads "%s"', async (overrides, expectedText) => {
  const defaults = { isPayday: false, isDue: false, hasRun: false, nextPaydayAt, total: 1450 };

  await renderScreen(() => <FamilyPaydayCard status={{ ...defaults, ...overrides }} />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
