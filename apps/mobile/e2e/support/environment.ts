import { resolve } from 'node:path';

/** A run uses this port and the next three. It also names the run's database and Redis keys. */
export const BASE_PORT = Number(process.env.E2E_PORT ?? 8100);

export const API_URL = `http://127.0.0.1:${BASE_PORT}`;
export const INBOX_URL = `http://127.0.0.1:${BASE_PORT + 1}`;
export const STATIC_PREVIEW_PORT = BASE_PORT + 3;

/** The address of a running Metro server. Without it, the run exports a static preview. */
export const METRO_URL = process.env.PREVIEW_URL;
export const PREVIEW_URL = METRO_URL ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`;

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../../../..');
export const OUTPUT_DIRECTORY = resolve(REPOSITORY_DIRECTORY, '.output');
export const RUN_DIRECTORY = resolve(OUTPUT_DIRECTORY, `e2e-${BASE_PORT}`);
