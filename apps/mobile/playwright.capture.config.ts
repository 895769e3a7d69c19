import { defineConfig } from '@playwright/test';

import type { Variant } from './e2e/support/variant';
import baseConfig from './playwright.config';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS: Record<string, Partial<Variant>> = {
  'en-light': { language: 'en', colorScheme: 'light', viewport: LARGE_PHONE },
  'ja-dark': { language: 'ja', colorScheme: 'dark', viewport: LARGE_PHONE },
  'zh-small': { language: 'zh', colorScheme: 'light', viewport: SMALL_PHONE },
  'en-large-text': { language: 'en', colorScheme: 'dark', viewport: LARGE_PHONE, fontScale: 1.5 },
};

export default defineConfig<{ variantOverrides: Partial<Variant> }>({
  ...baseConfig,
  testMatch: '*.capture.ts',
  timeout: 300_000,
  projects: Object.entries(VARIANTS).map(([name, variant]) => ({
    name,
    use: { variantOverrides: { pixelRatio: 2, ...variant } },
  })),
});
