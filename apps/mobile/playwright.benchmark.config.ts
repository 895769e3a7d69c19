import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.benchmark.ts',
  workers: 1,
  timeout: 600_000,
});
