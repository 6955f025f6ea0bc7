import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sealEnvelope } from '@/auth/envelope';
import { OfflineQueueProvider } from '@/offline/OfflineQueueProvider';
import { QueueStore } from '@/offline/queueStore';
import { createFakePhotoFiles } from '@/testing/fakePhotoFiles';
import { createErrorResponse } from '@/testing/fakeServer';
import {
  dumpDeviceStorage,
  FAMILY_KEY,
  KeyedQueueProvider,
  PRIVATE_FAMILY,
} from '@/testing/privateMode';
import { renderScreen, TODAY } from '@/testing/renderScreen';

import { MemoryCacheGuard } from './MemoryCacheGuard';
import { MemoryJarScreen } from './MemoryJarScreen';

// FlashList lays out over several frames. Fake timers run them inside act(), and none after a test.
jest.useFakeTimers();

const RECORD = {
  id: 'm1',
  kind: 'gratitude',
  date: TODAY,
  text: 'Pancakes with Gran',
  sealedText: null,
  photo: null,
  photoNote: null,
};
const PRIVATE_OPTIONS = { family: PRIVATE_FAMILY, Provider: KeyedQueueProvider };
const PERSIST_TIMEOUT = { timeout: 10_000 };

function renderJar(
  items,
  { routes = {}, page = {}, Component = MemoryJarScreen, ...options } = {},
) {
  return renderScreen(Component, {
    role: 'child',
    Provider: OfflineQueueProvider,
    routes: {
      'GET /memories': { items, nextCursor: null, totalCount: items.length, ...page },
      ...routes,
    },
    ...options,
  });
}

function GuardedJar() {
  return (
    <>
      <MemoryJarScreen />
      <MemoryCacheGuard />
    </>
  );
}

function queueMemory(overrides = {}) {
  const item = { kind: 'memory', memoryKind: 'moment', text: 'Snow day', sealedText: null };
  const store = new QueueStore('maya-id', createFakePhotoFiles());
  return store.addItem({ ...item, id: 'queued', date: TODAY, ...overrides });
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const createPendingResponse = () => new Promise(() => {});

async function deleteMemory(text) {
  fireEvent.press(await screen.findByText(text));
  await pressButton('Delete this memory');
  await pressButton('Delete');
  await waitFor(() => expect(screen.queryByText('Delete this memory?')).not.toBeOnTheScreen());
}

function waitForEmptyQueue() {
  return waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('.queue.')),
  );
}

beforeEach(() => onlineManager.setOnline(true));
// The cache's throttled write would otherwise reach the next test's storage.
afterEach(() => jest.clearAllTimers());

test('an empty jar invites the first entry', async () => {
  await renderJar([]);

  expect(await screen.findByText('Start your jar')).toBeOnTheScreen();
});

test('the count includes pages that have not loaded', async () => {
  await renderJar([RECORD], { page: { totalCount: 2000 } });

  expect(await screen.findByText('2,000 good things, yours to keep')).toBeOnTheScreen();
});

test('a pending photo is a placeholder without an image', async () => {
  await renderJar([{ ...RECORD, photo: { id: 'p1', state: 'pending' } }]);

  expect(await screen.findByText('Photo waiting for approval')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your photo')).toBeNull();
});

test('a random pick can be an entry that has not loaded', async () => {
  const listMemories = jest
    .fn(() => createErrorResponse('invalid_request', 422))
    .mockReturnValueOnce({ items: [RECORD], nextCursor: 'next', totalCount: 40 });
  await renderJar([], {
    routes: {
      'GET /memories': listMemories,
      'GET /memories/random': { ...RECORD, id: 'old', text: 'First swim' },
    },
  });

  await pressButton('Pick one for me');

  expect(await screen.findByText('First swim')).toBeOnTheScreen();
});

test('queued entries are listed offline before any page has loaded', async () => {
  onlineManager.setOnline(false);
  await queueMemory();

  await renderJar([]);

  expect(await screen.findByText('Snow day')).toBeOnTheScreen();
});

test('an entry that is both queued and stored is counted once', async () => {
  await queueMemory({ id: RECORD.id });

  await renderJar([RECORD]);

  await screen.findByText(RECORD.text);
  expect(screen.getByText('1 good thing, yours to keep')).toBeOnTheScreen();
});

test('an entry refused for its date can be sent with the date of today', async () => {
  await queueMemory({ date: '2026-12-01' });
  const createMemory = jest.fn(() => createErrorResponse('date_too_old', 422));
  await renderJar([], { routes: { 'POST /memories': createMemory } });

  fireEvent.press(await screen.findByText('Not sent'));
  await pressButton('Keep it with today’s date');

  await waitFor(() =>
    expect(createMemory).toHaveBeenLastCalledWith(expect.objectContaining({ date: TODAY })),
  );
});

test('an entry deleted offline is deleted on the server after reconnecting', async () => {
  onlineManager.setOnline(false);
  await queueMemory();
  const deleteRecord = jest.fn();
  await renderJar([], { routes: { 'DELETE /memories/queued': deleteRecord } });
  await deleteMemory('Snow day');

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(deleteRecord).toHaveBeenCalled());
  await waitForEmptyQueue();
});

test('an entry stays hidden while the server has not answered its deletion', async () => {
  await renderJar([RECORD], { routes: { 'DELETE /memories/m1': createPendingResponse } });

  await deleteMemory(RECORD.text);

  expect(await screen.findByText('Start your jar')).toBeOnTheScreen();
});

test('an envelope of another record is locked, and the rest are readable', async () => {
  const sealedText = sealEnvelope(FAMILY_KEY, 'm1', 'Secret den');
  const records = ['m1', 'm2'].map((id) => ({ ...RECORD, id, text: null, sealedText }));

  await renderJar(records, PRIVATE_OPTIONS);

  expect(await screen.findByText('Secret den')).toBeOnTheScreen();
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('a device without the key offers the key instead of adding', async () => {
  await renderJar([RECORD], { family: PRIVATE_FAMILY });

  await screen.findByText('Locked');
  expect(screen.getByRole('button', { name: 'Add the family key' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a memory' })).toBeNull();
});

test('in Private Mode a plaintext row is shown but persisted sealed', async () => {
  await renderJar([RECORD], PRIVATE_OPTIONS);

  expect(await screen.findByText(RECORD.text)).toBeOnTheScreen();
  await waitFor(async () => expect(await dumpDeviceStorage()).toContain('pg1.'), PERSIST_TIMEOUT);
  expect(await dumpDeviceStorage()).not.toContain(RECORD.text);
});

test('pages cached before Private Mode began are removed', async () => {
  const { profileStore } = await renderJar([RECORD]);
  await waitFor(
    async () => expect(await dumpDeviceStorage()).toContain(RECORD.text),
    PERSIST_TIMEOUT,
  );
  screen.unmount();
  // A closed app makes no further write, but the throttled one of this render is still scheduled.
  profileStore.state.setState({ profiles: [] });

  await renderJar([], { ...PRIVATE_OPTIONS, Component: GuardedJar });

  await waitFor(
    async () => expect(await dumpDeviceStorage()).not.toContain(RECORD.text),
    PERSIST_TIMEOUT,
  );
});
