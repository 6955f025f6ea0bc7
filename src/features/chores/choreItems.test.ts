import { createChoreSummary, createOccurrence } from '@/testing/choreData';

import { buildChoreItems } from './choreItems';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

function createQueuedCompletion(overrides = {}) {
  return {
    kind: 'completion',
    id: 'completion-id',
    choreId: 'chore-id',
    title: 'Make your bed',
    date: MONDAY,
    refusal: null,
    ...overrides,
  };
}

/** Returns "date state" for each item of an agenda that was fetched on Monday. */
function listStates({ today = MONDAY, occurrence = {}, chore = {}, queue = [] }) {
  const summary = createChoreSummary(chore);
  const agenda = {
    occurrences: [createOccurrence({ chore: summary, ...occurrence })],
    upcoming: [{ chore: summary, dates: [TUESDAY] }],
  };
  const items = buildChoreItems(agenda, queue, today, Date.parse(`${today}T12:00:00Z`));
  return items.map(({ date, state }) => `${date} ${state}`);
}

test('an agenda cached yesterday opens the chore that was approved then', () => {
  const states = listStates({ today: TUESDAY, occurrence: { state: 'approved' } });

  expect(states).toEqual([`${TUESDAY} open`]);
});

test('a cached agenda lists nothing on a day without due chores', () => {
  expect(listStates({ today: '2027-01-13' })).toEqual([]);
});

test('a completion queued yesterday leaves today open', () => {
  const states = listStates({ today: TUESDAY, queue: [createQueuedCompletion()] });

  expect(states).toEqual([`${TUESDAY} open`, `${MONDAY} queued`]);
});

test('a once-only chore queued yesterday is not offered again', () => {
  const queue = [createQueuedCompletion()];

  expect(listStates({ today: TUESDAY, chore: { recurrence: 'once' }, queue })).toEqual([
    `${MONDAY} queued`,
  ]);
});

test('the record on the server replaces the queued item with its id', () => {
  const occurrence = { state: 'pending', completionId: 'completion-id' };

  expect(listStates({ occurrence, queue: [createQueuedCompletion()] })).toEqual([
    `${MONDAY} pending`,
  ]);
});

test('a queued retry replaces the rejection', () => {
  const occurrence = { state: 'rejected', completionId: 'rejected-id' };

  expect(listStates({ occurrence, queue: [createQueuedCompletion()] })).toEqual([
    `${MONDAY} queued`,
  ]);
});

test('a rejection leaves the list when its retry window ends', () => {
  const occurrence = { state: 'rejected', retryUntil: `${TUESDAY}T11:00:00Z` };

  expect(listStates({ today: TUESDAY, occurrence })).toEqual([`${TUESDAY} open`]);
});

test('a refused item stays listed after its chore is deleted', () => {
  const queue = [createQueuedCompletion({ refusal: { code: 'chore_archived', details: {} } })];

  const items = buildChoreItems({ occurrences: [], upcoming: [] }, queue, MONDAY, 0);

  expect(items).toMatchObject([{ state: 'refused', chore: { title: 'Make your bed' } }]);
});
