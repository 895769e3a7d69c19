import type { BrowserContextOptions } from '@playwright/test';

import type { Language } from '../../src/i18n/language';

/** The system settings and screen of a simulated phone. */
export interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
  pixelRatio: number;
  reducedMotion: 'reduce' | 'no-preference';
  timezoneId: string;
}

/** Returns the time zone in which it is noon on the UTC date, so that no test crosses midnight. */
function getNoonTimeZone(): string {
  // The sign of these names is inverted: Etc/GMT+5 is 5 hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export function createDefaultVariant(): Variant {
  return {
    language: 'en',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    fontScale: 1,
    pixelRatio: 1,
    reducedMotion: 'no-preference',
    timezoneId: getNoonTimeZone(),
  };
}

const LOCALES: Record<Language, string> = { en: 'en-US', zh: 'zh-CN', ja: 'ja-JP' };

export function getContextOptions(variant: Variant): BrowserContextOptions {
  return {
    locale: LOCALES[variant.language],
    colorScheme: variant.colorScheme,
    viewport: variant.viewport,
    deviceScaleFactor: variant.pixelRatio,
    reducedMotion: variant.reducedMotion,
    timezoneId: variant.timezoneId,
    // Chromium applies text-size-adjust, which implements fontScale, only on a mobile device.
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  };
}
