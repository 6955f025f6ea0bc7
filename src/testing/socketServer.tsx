import { WebSocket, WebSocketServer } from 'ws';

import { useLiveUpdates } from '@/auth/useLiveUpdates';

import { TODAY } from './renderScreen';

/**
 * An in-process WebSocket server. It answers each frame with the next entry of `script`: a function
 * from the frame's data to the events to send. Frames beyond the script get no answer.
 */
export async function startSocketServer(script = []) {
  globalThis.WebSocket = WebSocket;
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const frames = [];
  const sendEvent = (event) =>
    server.clients.forEach((client) => client.send(JSON.stringify(event)));
  const dropConnections = () => server.clients.forEach((client) => client.terminate());

  server.on('connection', (client) => {
    client.on('message', (rawFrame) => {
      const frame = JSON.parse(rawFrame);
      const createEvents = script[frames.push(frame) - 1];
      createEvents?.(frame.data).forEach(sendEvent);
    });
    client.send(JSON.stringify({ type: 'ready', data: {} }));
  });
  await new Promise((resolve) => server.once('listening', resolve));

  return {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    frames,
    sendEvent,
    dropConnections,
    hasConnection: () => server.clients.size > 0,
    stopServer() {
      dropConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}

/** A `Provider` for `renderScreen` that opens the socket, as the root navigator does. */
export function SocketProvider({ children }) {
  useLiveUpdates(TODAY);
  return children;
}
