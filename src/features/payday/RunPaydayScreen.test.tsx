import { screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { MAYA, renderScreen } from '@/testing/renderScreen';

import { RunPaydayScreen } from './RunPaydayScreen';

const LINE = {
  childId: MAYA.id,
  tokenCount: 100,
  allowance: 0,
  gross: 1000,
  saved: 100,
  net: 900,
  interest: 0,
  total: 1000,
};
const PREVIEW = {
  hasRun: false,
  nextPaydayAt: '2027-01-15T00:00:00Z',
  total: 1000,
  lines: [LINE],
  pendingChoreCount: 0,
  lastMethod: null,
};

function renderPreview(overrides = {}) {
  return renderScreen(RunPaydayScreen, {
    routes: {
      'GET /payday/preview': { ...PREVIEW, ...overrides },
      'POST /payday/runs': { id: 'run', total: 1000, lines: [LINE] },
    },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('paying sends the previewed lines and the chosen method', async () => {
  const { requests } = await renderPreview();

  await userEvent.press(await screen.findByRole('radio', { name: 'Jar' }));
  await userEvent.press(screen.getByRole('button', { name: 'Pay £10.00' }));

  await screen.findByText('Payday is done!');
  expect(requests.at(-1).body).toMatchObject({ method: 'jar', lines: [LINE] });
});

test('the method of the latest run is preselected', async () => {
  await renderPreview({ lastMethod: 'transfer' });

  expect(await screen.findByRole('radio', { name: 'Transfer' })).toBeChecked();
});

test('a changed preview replaces the refused one', async () => {
  const previews = [PREVIEW, { ...PREVIEW, total: 1200 }];
  await renderScreen(RunPaydayScreen, {
    routes: {
      'GET /payday/preview': () => previews.shift(),
      'POST /payday/runs': createErrorResponse('payday_preview_changed'),
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Pay £10.00' }));

  expect(await screen.findByRole('button', { name: 'Pay £12.00' })).toBeOnTheScreen();
  expect(screen.getByText(/nothing was paid/)).toBeOnTheScreen();
});

test.each([
  [{ hasRun: true }, 'Payday already ran this week'],
  [{ lines: [], total: 0 }, 'Nothing to pay yet'],
])('a preview with %j cannot be paid', async (overrides, expectedText) => {
  await renderPreview(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay / })).toBeNull();
});

test('the preview counts the chores that wait for approval', async () => {
  await renderPreview({ pendingChoreCount: 2 });

  expect(await screen.findByText('2 chores are waiting for approval')).toBeOnTheScreen();
});

test('allowance and interest are separate lines', async () => {
  await renderPreview({ lines: [{ ...LINE, gross: 1500, allowance: 500, interest: 25 }] });

  expect(await screen.findByTestId('payday-line-Maya')).toHaveTextContent(
    /Tokens£10\.00Allowance£5\.00Interest£0\.25/,
  );
});

test('the celebration names the part of each payout that went to Savings', async () => {
  await renderPreview();

  await userEvent.press(await screen.findByRole('button', { name: 'Pay £10.00' }));

  expect(await screen.findByTestId('celebration')).toHaveTextContent(
    /Maya£1\.00 to Savings\+£10\.00/,
  );
});
