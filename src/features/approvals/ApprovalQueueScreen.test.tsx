import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { createFamilyPaydayStatus } from '@/testing/homeData';
import { MAYA, renderScreen, TODAY } from '@/testing/renderScreen';
import { ToastHost } from '@/ui/Toast';

import { ApprovalQueueScreen } from './ApprovalQueueScreen';

function createCompletion(id, overrides = {}) {
  const createdAt = `${TODAY}T07:42:00Z`;
  return { id, childId: MAYA.id, title: id, date: TODAY, tokens: 20, createdAt, ...overrides };
}

function QueueWithToasts() {
  return (
    <>
      <ApprovalQueueScreen />
      <ToastHost />
    </>
  );
}

function renderQueue(completions, routes = {}, family = {}) {
  const queue = { completions, photos: [], businessItems: [] };
  return renderScreen(QueueWithToasts, { family, routes: { 'GET /approvals': queue, ...routes } });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  jest.useFakeTimers();
});

test('a rejection sends its note', async () => {
  const { requests } = await renderQueue([createCompletion('bed'), createCompletion('pet')], {
    'POST /completions/bed/reject': {},
  });
  await pressButton('Reject: bed');
  await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Bed not made');

  await userEvent.press(screen.getByLabelText('Reject'));

  await waitFor(() => expect(requests.at(-1)?.body).toEqual({ note: 'Bed not made' }));
});

test('an approved completion leaves the queue without a refetch', async () => {
  await renderQueue([createCompletion('bed'), createCompletion('pet')], {
    'POST /completions/bed/approve': {},
  });

  await pressButton('Approve: bed');

  await waitFor(() => expect(screen.queryByText('bed')).toBeNull());
  expect(screen.getByText('pet')).toBeOnTheScreen();
});

test('a failed rejection keeps the note', async () => {
  await renderQueue([createCompletion('bed')]);
  await pressButton('Reject: bed');
  await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Bed not made');

  await userEvent.press(screen.getByLabelText('Reject'));

  await screen.findByText(/can’t reach Pennyglow/);
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Bed not made');
});

test('a note survives closing its sheet', async () => {
  await renderQueue([createCompletion('bed')]);
  await pressButton('Reject: bed');
  await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Bed not made');
  await pressButton('Close');

  await pressButton('Reject: bed');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Bed not made');
});

test('a stale decision names the parent who decided first', async () => {
  const refusal = createErrorResponse('already_decided', 409, { name: 'Sam', state: 'rejected' });
  await renderQueue([createCompletion('bed')], { 'POST /completions/bed/approve': refusal });

  await pressButton('Approve: bed');

  expect(await screen.findByText('Sam has already rejected this.')).toBeOnTheScreen();
});

test('Approve all leaves out completions with a photo', async () => {
  const completions = [
    createCompletion('bed'),
    createCompletion('room', { photoId: 'photo-id' }),
    createCompletion('pet'),
  ];
  const { requests } = await renderQueue(completions, {
    'POST /completions/approve': { approvedCount: 2 },
  });

  await pressButton('Approve 2 without photos');

  await screen.findByText('2 chores approved');
  expect(requests.at(-1).body).toEqual({ completionIds: ['bed', 'pet'] });
});

test('decisions are disabled while the subscription is lapsed', async () => {
  await renderQueue([createCompletion('bed')], {}, { isLapsed: true });

  expect(await screen.findByRole('button', { name: 'Approve: bed' })).toBeDisabled();
});

test('an empty queue offers a due Payday', async () => {
  const payday = createFamilyPaydayStatus({ isDue: true });

  await renderQueue([], { 'GET /home/parent': { payday } });

  expect(await screen.findByRole('button', { name: 'Run Payday' })).toBeOnTheScreen();
});
