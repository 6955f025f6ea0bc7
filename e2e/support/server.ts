/** Access to the running server, for arranging a test and for checking what it stored or sent. */
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { API_URL, DATA_DIRECTORY, DATABASE_NAME } from './environment';

export function createApi(accessToken?: string) {
  async function sendRequest(method, route, body?) {
    const response = await fetch(API_URL + route, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  return {
    accessToken,
    get: (route) => sendRequest('GET', route),
    post: (route, body?) => sendRequest('POST', route, body),
    put: (route, body?) => sendRequest('PUT', route, body),
    patch: (route, body?) => sendRequest('PATCH', route, body),
    delete: (route, body?) => sendRequest('DELETE', route, body),
  };
}

function readLog(fileName) {
  const logPath = path.join(DATA_DIRECTORY, fileName);
  const lines = existsSync(logPath) ? readFileSync(logPath, 'utf8').split('\n').slice(0, -1) : [];
  return lines.map((line) => JSON.parse(line));
}

export const readServerLog = () => readFileSync(path.join(DATA_DIRECTORY, 'server.log'), 'utf8');
export const listPushes = () => readLog('pushes.jsonl');
export const listEmails = (address) =>
  readLog('mail.jsonl').filter(({ recipient }) => recipient === address);

/** Runs `requestCode` and returns the six-digit code in the email that it causes. */
export async function receiveEmailedCode(address, requestCode) {
  const previousCount = listEmails(address).length;
  await requestCode();
  await expect
    .poll(() => listEmails(address).length, { timeout: 60_000, intervals: [100] })
    .toBeGreaterThan(previousCount);
  return listEmails(address)
    .at(-1)
    .body.match(/\b\d{6}\b/)[0];
}

/** Runs one SQL statement, for a state that only the passing of time produces. Returns its rows. */
export async function runSql(statement, parameters = {}) {
  const { stdout } = await promisify(execFile)(
    '.venv/bin/python',
    ['-m', 'dev.run_sql', statement, JSON.stringify(parameters)],
    {
      cwd: 'server',
      maxBuffer: Infinity,
      env: { ...process.env, DEV_DATABASE_NAME: DATABASE_NAME },
    },
  );
  return JSON.parse(stdout);
}

export function lapseFamily(family) {
  return runSql('UPDATE family SET trial_ends_at = now() WHERE id = :id', { id: family.id });
}
