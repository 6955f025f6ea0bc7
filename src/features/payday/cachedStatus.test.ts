import { createChildPaydayStatus, createFamilyPaydayStatus } from '@/testing/homeData';

import { advanceChildStatus, advanceFamilyStatus } from './cachedStatus';

const SCHEDULE = { timeZone: 'Europe/London', paydayWeekday: 4 };

test.each([
  ['2027-01-14', false, '2027-01-15'],
  ['2027-01-15', true, '2027-01-22'],
  ['2027-01-16', false, '2027-01-22'],
  ['2027-01-29', true, '2027-02-05'],
])('on %s, isPayday is %s and the next Payday is %s', (today, isPayday, expectedDate) => {
  const status = advanceChildStatus(createChildPaydayStatus(), SCHEDULE, today);

  expect(status).toMatchObject({ isPayday, nextPaydayAt: `${expectedDate}T00:00:00.000Z` });
});

test('a status cached on Payday is not Payday on the next day', () => {
  const status = createChildPaydayStatus({ isPayday: true });

  expect(advanceChildStatus(status, SCHEDULE, '2027-01-09').isPayday).toBe(false);
});

test('Payday begins at midnight in the time zone of the family', () => {
  const status = createChildPaydayStatus({ nextPaydayAt: '2027-01-14T13:00:00Z' });
  const schedule = { ...SCHEDULE, timeZone: 'Australia/Sydney' };

  expect(advanceChildStatus(status, schedule, '2027-01-14').nextPaydayAt).toBe(
    '2027-01-14T13:00:00.000Z',
  );
});

test('a later week replaces the paid line with the unpaid tokens', () => {
  const status = createChildPaydayStatus({ paidLine: { total: 1200 }, unpaidTotal: 0 });

  expect(advanceChildStatus(status, SCHEDULE, '2027-01-15')).toMatchObject({
    paidLine: null,
    unpaidTotal: 850,
  });
});

test.each([
  [{ hasRun: true }, '2027-01-14', false],
  [{ hasRun: true }, '2027-01-15', true],
  [{}, '2027-01-16', true],
  [{ total: 0 }, '2027-01-16', false],
])('with cached status %j on %s, isDue is %s', (overrides, today, expectedIsDue) => {
  const status = advanceFamilyStatus(createFamilyPaydayStatus(overrides), SCHEDULE, today);

  expect(status.isDue).toBe(expectedIsDue);
});

test.each([
  ['2027-03-26T00:00:00Z', '2027-03-27', '2027-04-01T23:00:00.000Z'],
  ['2027-10-28T23:00:00Z', '2027-10-30', '2027-11-05T00:00:00.000Z'],
])(
  'the Payday after %s starts at local midnight despite a clock change',
  (nextPaydayAt, today, expectedTime) => {
    const status = createChildPaydayStatus({ nextPaydayAt });

    expect(advanceChildStatus(status, SCHEDULE, today).nextPaydayAt).toBe(expectedTime);
  },
);
