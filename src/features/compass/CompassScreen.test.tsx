import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { openEnvelope, sealEnvelope } from '@/auth/envelope';
import { FamilyKeysContext } from '@/auth/familyCipher';
import { dumpDeviceStorage, FAMILY_KEY, PRIVATE_FAMILY } from '@/testing/privateMode';
import { MAYA, renderScreen } from '@/testing/renderScreen';
import { SocketProvider, startSocketServer } from '@/testing/socketServer';

import { CompassScreen } from './CompassScreen';
import { OutboxProvider } from './OutboxProvider';

const WAIT_OPTIONS = { timeout: 10_000 };

let server;
afterEach(() => server.stopServer());

function createMessage(overrides) {
  const createdAt = new Date().toISOString();
  return {
    id: 'reply-id',
    sender: 'compass',
    text: null,
    sealedText: null,
    createdAt,
    ...overrides,
  };
}

function createReply(text, { reply, ...overrides } = {}) {
  return ({ id }) => [
    {
      type: 'compass.reply',
      data: {
        messageId: id,
        reply: createMessage({ id: `${id}-reply`, text, ...reply }),
        quickReplies: [],
        ...overrides,
      },
    },
  ];
}

async function openCompass({
  script,
  items = [],
  hasAgreed = true,
  family,
  keys = [],
  routes,
  Component = CompassScreen,
} = {}) {
  server = await startSocketServer(script);
  const result = await renderScreen(Component, {
    role: 'child',
    family,
    services: { apiUrl: server.apiUrl },
    routes: { 'GET /compass/messages': { hasAgreed, items, nextCursor: null }, ...routes },
    Provider: ({ children }) => (
      <FamilyKeysContext value={keys}>
        <SocketProvider>
          <OutboxProvider>{children}</OutboxProvider>
        </SocketProvider>
      </FamilyKeysContext>
    ),
  });
  await waitFor(() => expect(server.hasConnection()).toBe(true), WAIT_OPTIONS);
  return result;
}

async function typeMessage(text) {
  await waitFor(
    () => expect(screen.getByLabelText('Message to Compass')).toBeEnabled(),
    WAIT_OPTIONS,
  );
  await userEvent.paste(screen.getByLabelText('Message to Compass'), text);
}

async function sendMessage(text) {
  await typeMessage(text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

test('the notice replaces the message field until the child agrees', async () => {
  await openCompass({ hasAgreed: false });

  expect(await findText('Before we chat')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message to Compass')).toBeNull();
});

test('the typing indicator shows until the reply arrives', async () => {
  await openCompass();
  await sendMessage('hello');
  expect(screen.getByLabelText('Compass is typing')).toBeOnTheScreen();

  await waitFor(() => expect(server.frames).toHaveLength(1), WAIT_OPTIONS);
  server.sendEvent(createReply('Hello!')(server.frames[0].data)[0]);

  await findText('Hello!');
  expect(screen.queryByLabelText('Compass is typing')).toBeNull();
});

test('a quick reply is sent with the recent turns', async () => {
  await openCompass({ script: [createReply('Was it fun?', { quickReplies: ['Yes'] })] });
  await sendMessage('we played tag');

  await userEvent.press(await findText('Yes'));

  await waitFor(() => expect(server.frames).toHaveLength(2), WAIT_OPTIONS);
  expect(server.frames[1].data).toMatchObject({
    text: 'Yes',
    previousMessageId: server.frames[0].data.id,
    recentTurns: [{ text: 'we played tag' }, { text: 'Was it fun?' }],
  });
});

test('a message is resent under its id after a reconnection and shown once', async () => {
  await openCompass({ script: [() => [], createReply('Hello!')] });
  await sendMessage('hello');
  await waitFor(() => expect(server.frames).toHaveLength(1), WAIT_OPTIONS);

  server.dropConnections();

  await findText('Hello!');
  expect(server.frames[1]).toEqual(server.frames[0]);
  expect(screen.getAllByText('hello')).toHaveLength(1);
});

test('while the socket is down the draft stays and cannot be sent', async () => {
  await openCompass();
  await typeMessage('hello');

  await act(() => server.stopServer());

  await findText('Connecting to Compass…');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message to Compass')).toHaveDisplayValue('hello');
});

test('a refused message stays and can be sent again', async () => {
  const refuse = ({ id }) => [{ type: 'error', data: { id, code: 'compass_rate_limited' } }];
  await openCompass({ script: [refuse, createReply('Hello!')] });
  await sendMessage('hello');

  await userEvent.press(await findText('Try again'));

  expect(await findText('Hello!')).toBeOnTheScreen();
});

test('a message over 1,000 characters is refused with the limit', async () => {
  await openCompass();
  await typeMessage('x'.repeat(1001));

  expect(screen.getByText(/The most is 1,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an urgent reply repeats the help card', async () => {
  await openCompass({ script: [createReply('Thank you.', { reply: { riskLevel: 'urgent' } })] });
  await sendMessage('help');

  await findText('Thank you.');
  expect(screen.getAllByText('Talk to a grown-up')).toHaveLength(2);
});

test.each([
  ['lapsed', { isLapsed: true }, /Compass is paused/],
  ['switched off', { children: [{ ...MAYA, isCompassEnabled: false }] }, /is switched off/],
])('the help card stays when Compass is %s', async (_state, family, expectedText) => {
  await openCompass({ family });

  expect(await findText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Talk to a grown-up')).toBeOnTheScreen();
});

test('a reply can be reported', async () => {
  const route = 'PUT /compass/replies/reply-id/report';
  const items = [createMessage({ text: 'Cats can fly.' })];
  const { requests } = await openCompass({ items, routes: { [route]: undefined } });
  await findText('Cats can fly.');

  await userEvent.press(screen.getByLabelText('Report this reply'));
  await userEvent.press(screen.getByText('It wasn’t true'));

  await waitFor(() => expect(screen.queryByText('What was wrong?')).toBeNull(), WAIT_OPTIONS);
  expect(requests.find((request) => request.route === route).body).toEqual({ reason: 'wrong' });
});

describe('an unanswered message', () => {
  async function closeAppAfterSending(text, options) {
    await openCompass(options);
    await sendMessage(text);
    await waitFor(() => expect(server.frames).toHaveLength(1), WAIT_OPTIONS);
    await waitFor(async () => expect(await dumpDeviceStorage()).toContain('pg1.'), WAIT_OPTIONS);
    screen.unmount();
    await server.stopServer();
    return server.frames[0];
  }

  test('is sent after a restart, without opening Compass', async () => {
    const frame = await closeAppAfterSending('help me');

    await openCompass({ Component: () => null });

    await waitFor(() => expect(server.frames).toEqual([frame]), WAIT_OPTIONS);
  });

  test('is not stored as plaintext, even without the family key', async () => {
    await closeAppAfterSending('help me', { family: PRIVATE_FAMILY });

    expect(await dumpDeviceStorage()).not.toContain('help me');
  });

  test('leaves the device’s storage once it is answered', async () => {
    await closeAppAfterSending('help me');

    await openCompass({ script: [createReply('Thank you.')] });

    await findText('Thank you.');
    await waitFor(async () => expect(await dumpDeviceStorage()).not.toContain('pg1.'));
  });

  test('shows its reply although Compass was switched off meanwhile', async () => {
    await closeAppAfterSending('help me');

    await openCompass({
      family: { children: [{ ...MAYA, isCompassEnabled: false }] },
      script: [createReply('I’ve told your grown-ups.', { reply: { riskLevel: 'urgent' } })],
    });

    expect(await findText('I’ve told your grown-ups.')).toBeOnTheScreen();
  });
});

describe('Private Mode', () => {
  test('the message carries an envelope bound to its id', async () => {
    await openCompass({ family: PRIVATE_FAMILY, keys: [FAMILY_KEY] });
    await sendMessage('hello');

    await waitFor(() => expect(server.frames).toHaveLength(1), WAIT_OPTIONS);
    const { id, sealedText } = server.frames[0].data;
    expect(openEnvelope([FAMILY_KEY], id, sealedText)).toBe('hello');
  });

  test('the device seals the reply', async () => {
    const storeReply = jest.fn();
    await openCompass({
      family: PRIVATE_FAMILY,
      keys: [FAMILY_KEY],
      script: [createReply('Hello!', { needsSealing: true, reply: { id: 'reply-id' } })],
      routes: { 'PUT /compass/replies/reply-id/sealed-text': storeReply },
    });
    await sendMessage('hello');

    await waitFor(() => expect(storeReply).toHaveBeenCalled(), WAIT_OPTIONS);
    expect(openEnvelope([FAMILY_KEY], 'reply-id', storeReply.mock.lastCall[0].sealedText)).toBe(
      'Hello!',
    );
  });

  test('a device without the key shows stored text as locked and still chats', async () => {
    const items = [createMessage({ sealedText: sealEnvelope(FAMILY_KEY, 'reply-id', 'Earlier') })];
    await openCompass({ family: PRIVATE_FAMILY, items, script: [createReply('Hello!')] });
    await sendMessage('hello');

    await findText('Hello!');
    expect(screen.getByText('Locked message')).toBeOnTheScreen();
    expect(server.frames[0].data.sealedText).toBeNull();
  });

  test('a stored message that the server failed to classify is resent', async () => {
    const sealedText = sealEnvelope(FAMILY_KEY, 'message-id', 'help');
    const items = [
      createMessage({
        id: 'message-id',
        sender: 'child',
        sealedText,
        isClassificationPending: true,
      }),
    ];
    await openCompass({
      family: PRIVATE_FAMILY,
      keys: [FAMILY_KEY],
      items,
      script: [createReply('Hi')],
    });

    await findText('Hi');
    expect(server.frames[0].data).toMatchObject({ id: 'message-id', text: 'help' });
  });
});
