/** The processes of the development server, shared by `npm run dev` and the end-to-end tests. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import type { Writable } from 'node:stream';

import concurrently from 'concurrently';

const PYTHON = '.venv/bin/python';

/** Creates and migrates the database. Exits with one line if a prerequisite is missing. */
export function prepareServer(...flags: string[]): void {
  if (!existsSync('server/.venv/bin/gunicorn')) {
    console.error(
      'The server’s packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt',
    );
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON, ['-m', 'dev.prepare', ...flags], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

/** Starts the API and the worker. When one ends, or on a signal, both stop. */
export function startServer(gunicornFlags: string, outputStream: Writable = process.stdout) {
  const commands = {
    api: `gunicorn ${gunicornFlags} dev.entry:app`,
    worker: `celery --quiet --app dev.entry:celery worker --concurrency 2 --beat --scheduler celery.beat.Scheduler`,
  };
  return concurrently(
    Object.entries(commands).map(([name, command]) => ({
      name,
      command: `exec ${PYTHON} -m ${command}`,
    })),
    { cwd: 'server', outputStream, killOthersOn: ['failure', 'success'] },
  );
}
