import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { openEnvelope } from '@/auth/envelope';
import { createFakePhotoFiles } from '@/testing/fakePhotoFiles';
import { createErrorResponse } from '@/testing/fakeServer';
import {
  dumpDeviceStorage,
  FAMILY_KEY,
  KeyedQueueProvider,
  PRIVATE_FAMILY,
} from '@/testing/privateMode';
import { renderScreen, TODAY } from '@/testing/renderScreen';

import { OfflineQueueProvider, useOfflineQueue } from './OfflineQueueProvider';
import { registerPhotoCleanup } from './photoCleanup';
import { QueueStore } from './queueStore';

const COMPLETION = { kind: 'completion', id: 'c1', choreId: 'bed', title: 'Bed', date: TODAY };
const MEMORY = {
  kind: 'memory',
  id: 'm1',
  memoryKind: 'moment',
  text: 'Secret den',
  sealedText: null,
  date: TODAY,
};
const DELETION = { kind: 'memoryDeletion', id: 'd1', recordId: MEMORY.id, date: TODAY };
const PHOTO_MEMORY = { ...MEMORY, photoUri: 'file:///camera.jpg' };
const ROUTES = { 'POST /completions': {}, 'POST /memories': {}, 'POST /media': {} };
const RETRY_TIMEOUT = { timeout: 10_000 };

let queue;
let photoFiles;

function QueueProbe() {
  const currentQueue = useOfflineQueue();
  useEffect(() => void (queue = currentQueue));
  return null;
}

async function startApp({ routes = {}, ...options } = {}) {
  const result = await renderScreen(QueueProbe, {
    role: 'child',
    Provider: OfflineQueueProvider,
    services: { photoFiles },
    routes: { ...ROUTES, ...routes },
    ...options,
  });
  await act(async () => {});
  return result;
}

/** Stores items as an earlier run of the app would have. */
async function storeItems(items, profileId = 'maya-id') {
  const store = new QueueStore(profileId, photoFiles);
  for (const item of items) await store.addItem(item);
}

function failOnce(response) {
  return jest.fn().mockReturnValueOnce(response).mockReturnValue({});
}

const listRoutes = (requests) => requests.map(({ route }) => route);
const waitForEmptyQueue = () => waitFor(() => expect(queue.items).toEqual([]), RETRY_TIMEOUT);

beforeEach(() => {
  photoFiles = createFakePhotoFiles();
  onlineManager.setOnline(true);
});

test('an item queued offline is sent after reconnecting', async () => {
  onlineManager.setOnline(false);
  const { requests } = await startApp();
  await act(() => queue.enqueueItem(COMPLETION));
  expect(requests).toEqual([]);

  act(() => onlineManager.setOnline(true));

  await waitForEmptyQueue();
  expect(requests.map(({ body }) => body)).toEqual([
    { id: 'c1', choreId: 'bed', date: TODAY, photoId: null },
  ]);
});

test('items survive a restart and sync in order, each photo first', async () => {
  onlineManager.setOnline(false);
  await startApp();
  await act(() => Promise.all([queue.enqueueItem(PHOTO_MEMORY), queue.enqueueItem(COMPLETION)]));
  screen.unmount();
  onlineManager.setOnline(true);

  const { requests } = await startApp();

  await waitFor(() =>
    expect(listRoutes(requests)).toEqual(['POST /media', 'POST /memories', 'POST /completions']),
  );
});

test('a sent item leaves no data or file on the device', async () => {
  await startApp();

  await act(() => queue.enqueueItem(PHOTO_MEMORY));

  await waitForEmptyQueue();
  expect(await dumpDeviceStorage()).not.toContain(MEMORY.text);
  expect(photoFiles.storedKeys.size).toBe(0);
});

test('an id is queued once', async () => {
  onlineManager.setOnline(false);
  await startApp();

  await act(() => Promise.all([queue.enqueueItem(MEMORY), queue.enqueueItem(MEMORY)]));

  expect(queue.items).toHaveLength(1);
});

test('a failed upload is retried before later items are sent', async () => {
  await storeItems([PHOTO_MEMORY, COMPLETION]);

  const { requests } = await startApp({
    routes: { 'POST /media': failOnce(createErrorResponse('storage_unavailable', 503)) },
  });

  await waitFor(() => expect(requests).toHaveLength(4), RETRY_TIMEOUT);
  expect(listRoutes(requests).slice(0, 3)).toEqual([
    'POST /media',
    'POST /media',
    'POST /memories',
  ]);
});

test('an item discarded during its upload creates no record', async () => {
  await storeItems([PHOTO_MEMORY, COMPLETION]);
  let finishUpload;
  const upload = new Promise((resolve) => (finishUpload = resolve));
  const { requests } = await startApp({ routes: { 'POST /media': () => upload } });
  await waitFor(() => expect(requests).toHaveLength(1));

  await act(() => queue.discardItem(PHOTO_MEMORY.id));
  await act(async () => finishUpload({}));

  await waitForEmptyQueue();
  expect(listRoutes(requests)).toEqual(['POST /media', 'POST /completions']);
});

test('a deletion waits for the request that creates its entry', async () => {
  await storeItems([MEMORY, DELETION]);
  let finishCreation;
  const creation = new Promise((resolve) => (finishCreation = resolve));
  const { requests } = await startApp({
    routes: { 'POST /memories': () => creation, 'DELETE /memories/m1': undefined },
  });
  await waitFor(() => expect(requests).toHaveLength(1));
  await act(() => queue.discardItem(MEMORY.id));
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  expect(requests).toHaveLength(1);

  await act(async () => finishCreation({}));

  await waitForEmptyQueue();
  expect(listRoutes(requests)).toEqual(['POST /memories', 'DELETE /memories/m1']);
});

test('the deletion of an entry that the server lacks is complete', async () => {
  onlineManager.setOnline(false);
  await storeItems([DELETION]);
  await startApp({ routes: { 'DELETE /memories/m1': createErrorResponse('not_found', 404) } });
  await waitFor(() => expect(queue.items).toHaveLength(1));

  act(() => onlineManager.setOnline(true));

  await waitForEmptyQueue();
});

test('the withdrawal of a completion that a parent has decided is dropped', async () => {
  onlineManager.setOnline(false);
  await storeItems([{ ...DELETION, kind: 'completionDeletion', recordId: 'c1' }]);
  const refusal = createErrorResponse('completion_decided', 409);
  await startApp({ routes: { 'DELETE /completions/c1': refusal } });
  await waitFor(() => expect(queue.items).toHaveLength(1));

  act(() => onlineManager.setOnline(true));

  await waitForEmptyQueue();
});

test('an expired token is refreshed and the item is sent', async () => {
  await storeItems([MEMORY]);

  const { requests } = await startApp({
    routes: {
      'POST /memories': failOnce(createErrorResponse('unauthenticated', 401)),
      'POST /auth/refresh': { accessToken: 'renewed', refreshToken: 'next' },
    },
  });

  await waitFor(() => expect(requests.at(-1).authorization).toBe('Bearer renewed'));
  await waitForEmptyQueue();
});

test('an item stays queued when the tokens are revoked', async () => {
  await storeItems([MEMORY]);
  const refusal = createErrorResponse('unauthenticated', 401);

  await startApp({ routes: { 'POST /memories': refusal, 'POST /auth/refresh': refusal } });

  await waitFor(() => expect(queue.syncError?.code).toBe('unauthenticated'));
  expect(queue.items).toMatchObject([{ id: 'm1', refusal: null }]);
});

test('a refused item keeps its reason and does not block the next', async () => {
  await storeItems([COMPLETION, MEMORY]);

  await startApp({ routes: { 'POST /completions': createErrorResponse('date_too_old', 422) } });

  await waitFor(() =>
    expect(queue.items).toMatchObject([{ id: 'c1', refusal: { code: 'date_too_old' } }]),
  );
});

test('an item whose photo file is missing is refused', async () => {
  await storeItems([PHOTO_MEMORY]);
  photoFiles.storedKeys.clear();

  await startApp();

  await waitFor(() => expect(queue.items[0]?.refusal?.code).toBe('photo_unavailable'));
});

test('a profile does not load the items of another', async () => {
  onlineManager.setOnline(false);
  await storeItems([MEMORY], 'theo-id');
  await storeItems([COMPLETION]);

  await startApp();

  await waitFor(() => expect(queue.items).toMatchObject([{ id: 'c1' }]));
});

test('removing a profile deletes its items and photos', async () => {
  onlineManager.setOnline(false);
  await storeItems([PHOTO_MEMORY]);
  const { profileStore } = await startApp();
  registerPhotoCleanup(profileStore, photoFiles);

  await act(() => profileStore.removeProfile('maya-id'));

  expect(await dumpDeviceStorage()).not.toContain(MEMORY.text);
  expect(photoFiles.storedKeys.size).toBe(0);
});

describe('plaintext queued before Private Mode began', () => {
  beforeEach(() => storeItems([MEMORY, COMPLETION]));

  test('is sealed on the device, even offline', async () => {
    onlineManager.setOnline(false);

    await startApp({ family: PRIVATE_FAMILY, Provider: KeyedQueueProvider });

    await waitFor(async () => expect(await dumpDeviceStorage()).not.toContain(MEMORY.text));
    expect(openEnvelope([FAMILY_KEY], 'm1', queue.items[0].sealedText)).toBe(MEMORY.text);
  });

  test('is sent sealed', async () => {
    const createMemory = jest.fn(() => ({}));

    await startApp({
      family: PRIVATE_FAMILY,
      Provider: KeyedQueueProvider,
      routes: { 'POST /memories': createMemory },
    });

    await waitFor(() =>
      expect(createMemory.mock.calls).toMatchObject([
        [{ text: null, sealedText: expect.stringMatching(/^pg1\./) }],
      ]),
    );
  });

  test('waits for the key without blocking later items', async () => {
    const { requests } = await startApp({ family: PRIVATE_FAMILY });

    await waitFor(() => expect(queue.items).toMatchObject([{ id: 'm1', refusal: null }]));
    expect(listRoutes(requests)).toEqual(['POST /completions']);
  });

  test('is kept if the server reports the change first', async () => {
    await startApp({ routes: { 'POST /memories': createErrorResponse('plaintext_refused') } });

    await waitFor(() => expect(queue.syncError?.code).toBe('plaintext_refused'));
    expect(queue.items[0].refusal).toBeNull();
  });
});

test('an entry sealed before Private Mode ended is sent as it is', async () => {
  await storeItems([{ ...MEMORY, text: null, sealedText: 'pg1.envelope' }]);

  const { requests } = await startApp();

  await waitFor(() => expect(requests[0]?.body.sealedText).toBe('pg1.envelope'));
});
