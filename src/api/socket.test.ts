import { EventSocket } from './socket';

let webSockets;
let tokenSource;
let socket;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url, protocols) {
    webSockets.push(Object.assign(this, { url, protocols }));
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  globalThis.WebSocket = FakeWebSocket;
  webSockets = [];
  tokenSource = { getAccessToken: async () => 'token', discardAccessToken: jest.fn() };
  socket = new EventSocket('https://api.example', tokenSource);
  socket.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => socket.stop());

test('the token travels as a subprotocol and not in the URL', () => {
  expect(webSockets[0]).toMatchObject({
    url: 'wss://api.example/socket',
    protocols: ['pennyglow', 'token'],
  });
});

test('the delay doubles after each failed connection', async () => {
  webSockets[0].onclose();
  await jest.advanceTimersByTimeAsync(500);
  webSockets[1].onclose();

  await jest.advanceTimersByTimeAsync(999);
  expect(webSockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(webSockets).toHaveLength(3);
});

test('a refused handshake discards the token', () => {
  webSockets[0].onclose();

  expect(tokenSource.discardAccessToken).toHaveBeenCalledWith('token');
});

test('an unanswered ping ends the connection', async () => {
  webSockets[0].onmessage({ data: '{"type":"ready","data":{}}' });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(socket.isConnected).toBe(false);
});

test('a stopped socket does not reconnect', async () => {
  webSockets[0].onclose();
  socket.stop();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(webSockets).toHaveLength(1);
});
