import { NavigationContainerRefContext } from '@react-navigation/native';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { DeviceEventEmitter } from 'react-native';

import { usePreferences } from '@/services/preferences';
import { renderScreen } from '@/testing/renderScreen';

import { CelebrationOverlay } from './CelebrationOverlay';
import { playChoreDone } from './choreDoneStore';

const EMPTY_FIELDS = {
  title: null,
  note: null,
  tokenCount: null,
  amount: null,
  savedAmount: null,
  streakLength: null,
};
const APPROVAL = {
  ...EMPTY_FIELDS,
  id: 'approval-id',
  kind: 'approval',
  title: 'Feed Biscuit',
  tokenCount: 20,
};
const GIFT = { ...EMPTY_FIELDS, id: 'gift-id', kind: 'gift', title: 'Gran', amount: 500 };

function renderOverlay(
  groups,
  { Component = CelebrationOverlay, routes = { 'POST /celebrations/seen': undefined } } = {},
) {
  return renderScreen(Component, {
    role: 'child',
    routes: {
      'GET /celebrations': { groups: groups.map((celebrations) => ({ celebrations })) },
      ...routes,
    },
  });
}

const skipCelebration = async () =>
  userEvent.press(await screen.findByRole('button', { name: 'Skip' }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  usePreferences.setState({ isSoundEnabled: true });
});

test.each([
  [APPROVAL, '+20 tokens'],
  [GIFT, 'From Gran'],
  [{ kind: 'bonus', tokenCount: 5, note: 'So kind' }, '“So kind”'],
  [{ kind: 'paid_job', title: 'Car wash', amount: 500 }, '+£5.00'],
  [{ kind: 'goal', title: 'New bike', amount: 6000 }, 'You saved enough for “New bike”'],
  [{ kind: 'milestone', streakLength: 7 }, '7 days'],
  [{ kind: 'payday', amount: 1200, savedAmount: 120, tokenCount: 120 }, '+£10.80'],
])('a stored celebration shows its details: %#', async (celebration, expectedText) => {
  await renderOverlay([[{ ...EMPTY_FIELDS, id: 'id', ...celebration }]]);

  expect(await screen.findByText(expectedText, {}, { timeout: 3000 })).toBeOnTheScreen();
});

test('skipping marks only the shown celebration seen', async () => {
  const { requests } = await renderOverlay([[APPROVAL], [GIFT]]);

  await skipCelebration();

  await waitFor(() => expect(requests.at(-1).body).toEqual({ celebrationIds: [APPROVAL.id] }));
});

test('skipping also skips later ones of the same kind that have no note', async () => {
  const praisedApproval = { ...APPROVAL, id: 'praised-id', note: 'So tidy' };
  await renderOverlay([[APPROVAL], [{ ...APPROVAL, id: 'second-id' }], [praisedApproval]]);

  await skipCelebration();

  expect(await screen.findByText('“So tidy”')).toBeOnTheScreen();
});

test('the main button leads to the next celebration of the same kind', async () => {
  await renderOverlay([[APPROVAL], [{ ...APPROVAL, id: 'second-id', title: 'Tidy up' }]]);

  await userEvent.press(await screen.findByRole('button', { name: 'Brilliant!' }));

  expect(await screen.findByText('Tidy up')).toBeOnTheScreen();
});

test('a celebration waits until the keyboard closes', async () => {
  await renderOverlay([[APPROVAL]]);
  await screen.findByText('Feed Biscuit');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  const elementWhileTyping = screen.queryByText('Feed Biscuit');

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(elementWhileTyping).toBeNull();
  expect(screen.getByText('Feed Biscuit')).toBeOnTheScreen();
});

test('the next celebration plays even if marking the first one seen fails', async () => {
  await renderOverlay([[APPROVAL], [GIFT]], { routes: {} });

  await skipCelebration();

  expect(await screen.findByText('From Gran')).toBeOnTheScreen();
});

test('a merged celebration counts the approvals', async () => {
  await renderOverlay([[...['1', '2', '3'].map((id) => ({ ...APPROVAL, id })), GIFT]]);

  expect(await screen.findByText('3 chores approved')).toBeOnTheScreen();
});

test('a celebration is hidden while the child is on the Compass screen', async () => {
  let notifyStateChange;
  const container = {
    addListener: (_type, listener) => void (notifyStateChange = listener),
    getCurrentRoute: () => ({ name: 'Compass' }),
  };
  const Component = () => (
    <NavigationContainerRefContext value={container}>
      <CelebrationOverlay />
    </NavigationContainerRefContext>
  );
  await renderOverlay([[APPROVAL]], { Component });
  await screen.findByText('Feed Biscuit');

  act(() => notifyStateChange());

  expect(screen.queryByText('Feed Biscuit')).toBeNull();
});

test('the sound obeys the silent switch', async () => {
  await renderOverlay([[APPROVAL]]);

  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalledTimes(1));
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: false }),
  );
});

test('no sound plays when sounds are off', async () => {
  usePreferences.setState({ isSoundEnabled: false });
  await renderOverlay([[APPROVAL]]);

  await skipCelebration();

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('the chore banner closes by itself', async () => {
  await renderOverlay([]);
  act(() => playChoreDone('Feed Biscuit'));
  await screen.findByText('Nice one!');

  await act(() => jest.advanceTimersByTimeAsync(2500));

  expect(screen.queryByText('Nice one!')).toBeNull();
});
