import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createApp } from './App';
import { ProfileStore } from './auth/profileStore';
import { createFakePhotoFiles } from './testing/fakePhotoFiles';
import { API_URL, createMemoryStorage, installFakeServer } from './testing/fakeServer';
import { ADA, FAMILY, PROFILES, TODAY } from './testing/renderScreen';
import { createSampleRoutes } from './testing/sampleResponses';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const SETTLE_MILLISECONDS = 1000;

function settleApp() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_MILLISECONDS));
}

async function renderApp(role, { routes = {}, secureStorage = createMemoryStorage() } = {}) {
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  installFakeServer({
    ...createSampleRoutes(),
    'GET /session': { deviceId: 'device-id', email: null, parents: [ADA], family: FAMILY },
    'GET /celebrations': { groups: [] },
    'POST /auth/refresh': TOKENS,
    'POST /pair/unlock': TOKENS,
    'PUT /push-token': undefined,
    ...routes,
  });
  if (role) await new ProfileStore(secureStorage).saveProfile(PROFILES[role]);
  const App = createApp({
    apiUrl: API_URL,
    deviceName: 'Test phone',
    secureStorage,
    photoFiles: createFakePhotoFiles(),
    billing: { getStatus: async () => [] },
    reminders: { hasPermission: async () => false, cancelReminder: async () => {} },
    pushNotifications: {
      getPermission: async () => 'granted',
      getToken: async () => 'token',
      addTapListener: () => () => {},
    },
  });
  render(<App />);
  await settleApp();
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

async function openTab(label) {
  const name = new RegExp(`^${label}`);
  await pressControl('tab', name);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.getByRole('tab', { name, selected: true })).toBeOnTheScreen();
}

async function expectTabsToRender(labels) {
  for (const label of labels) {
    await openTab(label);
    expect(screen.queryByText(/Something went wrong|That didn’t load/)).toBeNull();
  }
}

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date(`${TODAY}T12:00:00Z`),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.restoreAllMocks());

test('every parent tab renders its data', async () => {
  await renderApp('parent');

  await expectTabsToRender(['Home', 'Approvals', 'Chores', 'Wellbeing', 'Settings']);
});

test('every child tab renders its data', async () => {
  await renderApp('child');
  await pressControl('button', /Maya/);
  for (const digit of '1234') await pressControl('button', digit);

  await expectTabsToRender(['Today', 'Bank', 'Business', 'Compass', 'Jar']);
});

test('a render error in one tab leaves the other tabs usable', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp('parent', { routes: { 'GET /chores': { chores: [null] } } });

  await openTab('Chores');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await expectTabsToRender(['Settings']);
});

test('startup can be retried after the secure store fails', async () => {
  const secureStorage = createMemoryStorage();
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('keystore is unavailable'));
  await renderApp(null, { secureStorage });

  await pressControl('button', 'Try again');

  expect(await screen.findByRole('button', { name: 'I’m a parent' })).toBeOnTheScreen();
});
