import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const API_PORT = PREVIEW_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

// Runs on different ports share no database, Redis key or file.
const NAMESPACE = `shiftmark_e2e_${PREVIEW_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = NAMESPACE;

export const SERVER_ENVIRONMENT = {
  API_PORT: String(API_PORT),
  DATABASE_URL: databaseUrl.href,
  FILE_STORAGE_URL: pathToFileURL(path.join(os.tmpdir(), NAMESPACE)).href,
  JOB_INTERVAL_SECONDS: '5',
  PREVIEW_PORT: String(PREVIEW_PORT),
  REDIS_KEY_PREFIX: `${NAMESPACE}:`,
};
