/** Starts the server and Expo for development. */
import { spawn } from 'node:child_process';

import { prepareServer, startServer } from './devServer';

const EXPO_PORT = Number(process.env.PORT ?? 8081);

prepareServer('--demo');

// The API listens on every interface so that a phone on the same network can reach it.
const server = startServer(`--bind 0.0.0.0:${EXPO_PORT + 1} --reload`);
const expo = spawn('../node_modules/.bin/expo', ['start', '--port', String(EXPO_PORT)], {
  cwd: 'dev',
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
});

expo.on('exit', () => server.commands.forEach((command) => command.kill()));
server.result.catch(() => (process.exitCode = 1)).finally(() => expo.kill());
