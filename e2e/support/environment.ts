import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const envFile = join(__dirname, '../../packages/api/.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

export const SERVER_DATABASE_URL = process.env.DATABASE_URL;
if (!SERVER_DATABASE_URL) throw new Error('DATABASE_URL is not set; see packages/api/.env.example');

/** The preview listens on E2E_PORT and the API on the next port. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4600);
export const API_PORT = PREVIEW_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const DATABASE_NAME = `rokuscope_e2e_${PREVIEW_PORT}`;
export const DATABASE_URL = Object.assign(new URL(SERVER_DATABASE_URL), { pathname: DATABASE_NAME }).href;
export const MEDIA_DIRECTORY = join(tmpdir(), `${DATABASE_NAME}_media`);

export function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return path;
}
