import { tmpdir } from 'node:os';
import path from 'node:path';

export const WEB_PORT = Number(process.env.E2E_PORT ?? 18080);
export const API_PORT = WEB_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const DATABASE_NAME = `pennyglow_e2e_${WEB_PORT}`;
export const DATA_DIRECTORY = path.join(tmpdir(), DATABASE_NAME);
