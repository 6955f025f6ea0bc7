import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { OfflineQueueProvider } from '@/offline/OfflineQueueProvider';
import { createChoreSummary, createOccurrence } from '@/testing/choreData';
import { createErrorResponse } from '@/testing/fakeServer';
import { renderScreen, TODAY } from '@/testing/renderScreen';

import { ChoreDetailScreen } from './ChoreDetailScreen';
import { TodayChores } from './TodayChores';

const CHILD_OPTIONS = { role: 'child', Provider: OfflineQueueProvider };

function renderList(occurrences, options = {}) {
  const List = () => <TodayChores agenda={{ occurrences, upcoming: [] }} />;
  return renderScreen(List, { ...CHILD_OPTIONS, ...options });
}

function renderDetail(occurrence, routes = {}) {
  return renderScreen(ChoreDetailScreen, {
    ...CHILD_OPTIONS,
    params: { choreId: 'chore-id', date: TODAY },
    routes: { 'GET /agenda': { occurrences: [occurrence], upcoming: [] }, ...routes },
  });
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('Done sends a completion with the date of the occurrence', async () => {
  const { requests } = await renderList([createOccurrence()], {
    routes: { 'POST /completions': {} },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Done: Make your bed' }));

  await waitFor(() =>
    expect(requests.at(-1)?.body).toMatchObject({ choreId: 'chore-id', date: TODAY }),
  );
});

test('a claim that came second says who was first', async () => {
  const refusal = createErrorResponse('chore_taken', 409, { name: 'Theo' });
  await renderList([createOccurrence()], { routes: { 'POST /completions': refusal } });

  await userEvent.press(screen.getByRole('button', { name: 'Done: Make your bed' }));

  expect(await screen.findByText(/Theo got to this one first/)).toBeOnTheScreen();
});

test('groups follow the order of the day', async () => {
  await renderList(
    ['any_time', 'evening', 'morning'].map((timeOfDay) =>
      createOccurrence({ chore: createChoreSummary({ id: timeOfDay, timeOfDay }) }),
    ),
  );

  const headings = (await screen.findAllByRole('heading')).map(({ props }) => props.children);

  expect(headings).toEqual(['Today’s chores', 'Morning', 'Evening', 'Any time']);
});

test('Done is disabled while the subscription is lapsed', async () => {
  await renderList([createOccurrence()], { family: { isLapsed: true } });

  expect(await screen.findByRole('button', { name: 'Done: Make your bed' })).toBeDisabled();
});

test('the detail shows the note of a rejection', async () => {
  const retryUntil = '2099-01-01T12:00:00Z';
  await renderDetail(createOccurrence({ state: 'rejected', note: 'Bed not made', retryUntil }));

  expect(await screen.findByText('“Bed not made”')).toBeOnTheScreen();
});

test('the detail withdraws a pending completion', async () => {
  const route = 'DELETE /completions/completion-id';
  const occurrence = createOccurrence({ state: 'pending', completionId: 'completion-id' });
  const { requests } = await renderDetail(occurrence, { [route]: undefined });

  await userEvent.press(await screen.findByRole('button', { name: 'I haven’t finished yet' }));
  await userEvent.press(screen.getByRole('button', { name: 'Take it back' }));

  await waitFor(() => expect(requests.at(-1)?.route).toBe(route));
});

test('a completion withdrawn offline is withdrawn on the server after reconnecting', async () => {
  const { requests } = await renderDetail(createOccurrence());
  await userEvent.press(await screen.findByRole('button', { name: 'Done' }));
  await waitFor(() => expect(requests.at(-1)?.route).toBe('POST /completions'));
  const expectedRoute = `DELETE /completions/${requests.at(-1).body.id}`;
  act(() => onlineManager.setOnline(false));
  await userEvent.press(await screen.findByRole('button', { name: 'I haven’t finished yet' }));
  await userEvent.press(screen.getByRole('button', { name: 'Take it back' }));
  await screen.findByRole('button', { name: 'Done' });

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(requests.map(({ route }) => route)).toContain(expectedRoute));
});

test('a once-only chore rejected yesterday hides the empty state', async () => {
  const chore = createChoreSummary({ recurrence: 'once' });
  const retryUntil = '2099-01-01T12:00:00Z';

  await renderList([
    createOccurrence({ chore, date: '2027-01-10', state: 'rejected', retryUntil }),
  ]);

  await screen.findByRole('button', { name: 'Try again: Make your bed' });
  expect(screen.queryByText('No chores today')).toBeNull();
});
