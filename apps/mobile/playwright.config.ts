import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_URL,
  BASE_PORT,
  METRO_URL,
  PREVIEW_URL,
  REPOSITORY_DIRECTORY,
  RUN_DIRECTORY,
  STATIC_PREVIEW_PORT,
} from './e2e/support/environment';
import { findChromium } from './e2e/support/findChromium';

const apiServer = {
  name: 'server',
  command: 'exec .venv/bin/python -m dev.e2e',
  cwd: join(REPOSITORY_DIRECTORY, 'servers/api'),
  env: { DEV_PORT: String(BASE_PORT) },
  url: `${API_URL}/dev/overview`,
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 } as const,
};

const staticPreviewServer = {
  name: 'preview',
  command: `scripts/serve-preview.sh "${join(RUN_DIRECTORY, 'preview')}" ${STATIC_PREVIEW_PORT}`,
  cwd: REPOSITORY_DIRECTORY,
  url: PREVIEW_URL,
  timeout: 900_000,
};

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: join(RUN_DIRECTORY, 'results'),
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: METRO_URL ? [apiServer] : [staticPreviewServer, apiServer],
});
