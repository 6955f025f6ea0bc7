import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { API_URL } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';

import { RemotePhoto } from './RemotePhoto';

jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));

const getImageProps = () => jest.mocked(Image).mock.lastCall?.[0];
const waitForToken = (accessToken) =>
  waitFor(() =>
    expect(getImageProps()?.source?.headers.Authorization).toBe(`Bearer ${accessToken}`),
  );

function renderPhoto(role, state) {
  jest.mocked(Image).mockClear();
  return renderScreen(() => <RemotePhoto photo={{ id: 'p1', state }} label="Tidy room" />, {
    role,
    routes: { 'POST /auth/refresh': { accessToken: 'renewed', refreshToken: 'next' } },
  });
}

test('a child loads no image while the photo is pending', async () => {
  await renderPhoto('child', 'pending');

  await screen.findByText('Photo waiting for approval');
  expect(Image).not.toHaveBeenCalled();
});

test('a parent loads a pending thumbnail without the disk cache', async () => {
  await renderPhoto('parent', 'pending');

  await waitForToken('access');
  expect(getImageProps()).toMatchObject({
    source: { uri: `${API_URL}/media/p1/thumbnail` },
    cachePolicy: 'memory',
  });
});

test('a failed load is repeated with a new token', async () => {
  await renderPhoto('child', 'approved');
  await waitForToken('access');

  act(() => getImageProps().onError());

  await waitForToken('renewed');
});

test('a second failed load shows a message', async () => {
  await renderPhoto('child', 'approved');

  for (const accessToken of ['access', 'renewed']) {
    await waitForToken(accessToken);
    act(() => getImageProps().onError());
  }

  expect(screen.getByText('Photo didn’t load')).toBeOnTheScreen();
});
