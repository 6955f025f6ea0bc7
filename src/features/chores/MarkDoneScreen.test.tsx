import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createOccurrence } from '@/testing/choreData';
import { MAYA, renderScreen, TODAY } from '@/testing/renderScreen';

import { MarkDoneScreen } from './MarkDoneScreen';

function renderOccurrence(overrides) {
  return renderScreen(MarkDoneScreen, {
    params: { childId: MAYA.id },
    routes: {
      [`GET /children/${MAYA.id}/occurrences`]: { occurrences: [createOccurrence(overrides)] },
      [`POST /children/${MAYA.id}/completions`]: {},
    },
  });
}

test.each([
  ['open', 'Done: Make your bed'],
  ['pending', 'Approve: Make your bed'],
])('an occurrence in state %s is marked done with "%s"', async (state, name) => {
  const { requests } = await renderOccurrence({ state });

  await userEvent.press(await screen.findByRole('button', { name }));

  await waitFor(() =>
    expect(requests.at(-1).body).toMatchObject({ choreId: 'chore-id', date: TODAY }),
  );
});

test('a pending occurrence with a photo cannot be approved here', async () => {
  await renderOccurrence({ state: 'pending', photoId: 'photo-id' });

  await screen.findByText('Waiting');
  expect(screen.queryByRole('button', { name: /Make your bed/ })).toBeNull();
});
