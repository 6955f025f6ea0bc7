import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ADA, MAYA, renderScreen } from '@/testing/renderScreen';

import { PairDeviceScreen } from './PairDeviceScreen';

function renderPairing(family = {}) {
  const expiresAt = new Date(Date.now() + 600_000).toISOString();
  return renderScreen(PairDeviceScreen, {
    family,
    params: { childId: MAYA.id },
    routes: { 'POST /pair/code': { code: '482193', expiresAt }, 'POST /consent/code': undefined },
  });
}

test('no code is requested before consent', async () => {
  const { requests } = await renderPairing({ consentedAt: null });

  await screen.findByText('Before Maya signs in');

  expect(requests).toEqual([]);
});

test('a complete consent code waits for the parent to agree', async () => {
  const { requests } = await renderPairing({ consentedAt: null });
  await userEvent.press(await screen.findByText('Email me a consent code'));

  await userEvent.type(await screen.findByLabelText('Code'), '482193');

  expect(requests.map(({ route }) => route)).toEqual(['POST /consent/code']);
});

test('sharing the phone locks the parent’s profile before the child types a PIN', async () => {
  const { profileStore } = await renderPairing();

  await userEvent.press(await screen.findByText('Share this phone instead'));

  await waitFor(() => expect(profileStore.findProfile(ADA.id).isLocked).toBe(true));
});
