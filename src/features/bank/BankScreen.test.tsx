import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { MAYA, renderScreen } from '@/testing/renderScreen';

import { AdjustmentScreen } from './AdjustmentScreen';
import { ChildBankScreen } from './ChildBankScreen';
import { GoalEditorScreen } from './GoalEditorScreen';
import { GoalOrderScreen } from './GoalOrderScreen';
import { KidBankScreen } from './KidBankScreen';
import { TransferScreen } from './TransferScreen';

const CHILD_PATH = `/children/${MAYA.id}`;
const BIKE = {
  id: 'bike',
  name: 'New bike',
  icon: 'bike',
  kind: 'personal',
  target: 6000,
  saved: 3850,
  remainingPaydayCount: 5,
};
const GIFT = {
  id: 'gift',
  type: 'gift',
  account: 'everyday',
  amount: 500,
  note: 'Gran',
  method: null,
  createdAt: '2027-01-10T12:00:00Z',
};

function renderBank(
  Component,
  { goals = [BIKE], items = [GIFT], balances = {}, routes = {}, ...options } = {},
) {
  const summary = {
    everyday: 300,
    savings: 3850,
    lifetimeEarned: 16470,
    goals,
    savingsHistory: [],
    ...balances,
  };
  return renderScreen(Component, {
    role: 'child',
    params: { childId: MAYA.id },
    routes: { [`GET ${CHILD_PATH}/bank`]: { summary, items, nextCursor: null }, ...routes },
    ...options,
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

function listBodies(requests) {
  return requests.flatMap(({ body }) => body ?? []);
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('the bank', () => {
  test('shows the balances and lifetime earned', async () => {
    await renderBank(KidBankScreen);

    expect(await screen.findByTestId('balance-everyday')).toHaveTextContent(/£3\.00/);
    expect(screen.getByText('£164.70 earned ever')).toBeOnTheScreen();
  });

  test('names the sender of a gift', async () => {
    await renderBank(KidBankScreen);

    expect(await screen.findByText('Gift from Gran')).toBeOnTheScreen();
  });

  test('says how much a goal still needs', async () => {
    await renderBank(KidBankScreen);

    expect(await screen.findByText('£21.50 to go')).toBeOnTheScreen();
  });

  test('estimates the Paydays until a goal', async () => {
    await renderBank(KidBankScreen);

    expect(await screen.findByText('About 5 Paydays')).toBeOnTheScreen();
  });

  test.each([null, 200])('omits an estimate of %s Paydays', async (remainingPaydayCount) => {
    await renderBank(KidBankScreen, { goals: [{ ...BIKE, remainingPaydayCount }] });

    expect(await screen.findByTestId('goal')).not.toHaveTextContent(/Payday/);
  });

  test('offers no transfer to a child without money', async () => {
    await renderBank(KidBankScreen, { balances: { everyday: 0, savings: 0 } });

    await screen.findByTestId('balance-everyday');
    expect(screen.queryByRole('button', { name: 'Move' })).toBeNull();
  });

  test('offers no spend to a child with an empty Everyday', async () => {
    await renderBank(KidBankScreen, { balances: { everyday: 0 } });

    await screen.findByRole('button', { name: 'Move' });
    expect(screen.queryByRole('button', { name: 'I spent' })).toBeNull();
  });

  test('offers the purchase of a reached goal', async () => {
    await renderBank(KidBankScreen, { goals: [{ ...BIKE, saved: BIKE.target }] });

    expect(await screen.findByRole('button', { name: 'I bought it' })).toBeEnabled();
  });

  test.each([
    ['parent', ChildBankScreen, 1],
    ['child', KidBankScreen, 0],
  ])('offers a gift only to a parent (%s)', async (role, Component, expectedCount) => {
    await renderBank(Component, { role });

    await screen.findByRole('button', { name: 'Move' });
    expect(screen.queryAllByRole('button', { name: 'Gift' })).toHaveLength(expectedCount);
  });

  test('is read-only for a lapsed family', async () => {
    await renderBank(KidBankScreen, { family: { isLapsed: true } });

    expect(await screen.findByRole('button', { name: 'Move' })).toBeDisabled();
  });
});

describe('a transfer', () => {
  const route = `POST ${CHILD_PATH}/transfers`;

  test('above the balance names the balance and keeps the input', async () => {
    const details = { account: 'everyday', balanceAmount: 300 };
    await renderBank(TransferScreen, {
      routes: { [route]: createErrorResponse('insufficient_balance', 409, details) },
    });

    await fillField('How much?', '5');
    await pressButton('Move to Savings');

    expect(await screen.findByText('You only have £3.00 in Everyday.')).toBeOnTheScreen();
    expect(screen.getByLabelText('How much?')).toHaveDisplayValue('5');
  });

  test('of everything sends the whole balance', async () => {
    const { requests } = await renderBank(TransferScreen, { routes: { [route]: GIFT } });

    await pressButton('All of it');
    await pressButton('Move to Savings');

    await waitFor(() => expect(listBodies(requests)).toMatchObject([{ amount: 300 }]));
  });

  test('is retried with the same id', async () => {
    const { requests } = await renderBank(TransferScreen);
    await fillField('How much?', '1');
    await pressButton('Move to Savings');
    await screen.findByText(/can’t reach Pennyglow/);

    await pressButton('Move to Savings');

    await waitFor(() => expect(listBodies(requests)).toHaveLength(2));
    expect(listBodies(requests)[1].id).toBe(listBodies(requests)[0].id);
  });
});

test('an adjustment that takes money away sends a negative amount', async () => {
  const { requests } = await renderBank(AdjustmentScreen, {
    role: 'parent',
    routes: { [`POST ${CHILD_PATH}/adjustments`]: GIFT },
  });

  await userEvent.press(await screen.findByRole('radio', { name: 'Take away' }));
  await fillField('How much?', '1.5');
  await fillField('Why?', 'Counted twice');
  await pressButton('Save');

  await waitFor(() => expect(listBodies(requests)).toMatchObject([{ amount: -150 }]));
});

test('a new goal has the kind of the section that opened the editor', async () => {
  const { requests } = await renderBank(GoalEditorScreen, {
    params: { childId: MAYA.id, kind: 'business' },
    routes: { [`POST ${CHILD_PATH}/goals`]: undefined },
  });

  await fillField('What’s the goal?', 'Sponges');
  await fillField('How much does it cost?', '4');
  await pressButton('Save goal');

  await waitFor(() =>
    expect(listBodies(requests)).toMatchObject([{ kind: 'business', target: 400 }]),
  );
});

test('moving a goal up sends its new index', async () => {
  const { requests } = await renderBank(GoalOrderScreen, {
    goals: [BIKE, { ...BIKE, id: 'skates', name: 'Skates' }],
    routes: { 'PUT /goals/skates/position': undefined },
  });

  await pressButton('Move Skates up');

  await waitFor(() => expect(listBodies(requests)).toEqual([{ index: 0 }]));
});
