import { screen } from '@testing-library/react-native';

import { createChildPaydayStatus, createFamilyPaydayStatus } from '@/testing/homeData';
import { renderScreen } from '@/testing/renderScreen';

import { ChildPaydayCard } from './ChildPaydayCard';
import { FamilyPaydayCard } from './FamilyPaydayCard';

const nextPaydayAt = new Date(Date.now() + 31.5 * 3_600_000).toISOString();

function renderChildCard(overrides = {}) {
  const status = createChildPaydayStatus({ nextPaydayAt, ...overrides });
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
  [{ isDue: true, isPayday: true, total: 0 }, 'Nothing to pay yet'],
  [{ isPayday: true, hasRun: true }, 'Payday is done'],
])('a parent with status %j reads "%s"', async (overrides, expectedText) => {
  const status = createFamilyPaydayStatus({ nextPaydayAt, ...overrides });

  await renderScreen(() => <FamilyPaydayCard status={status} />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
