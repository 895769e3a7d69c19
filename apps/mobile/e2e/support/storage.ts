import { expect } from '@playwright/test';

import { APP_STORAGE_PREFIX } from '../../dev/browser/storageEntries';
import type { Phone } from './Phone';

/** Returns the values that the app has stored under the keys that start with `keyPrefix`. */
export function readStoredValues({ page }: Phone, keyPrefix = ''): Promise<string[]> {
  return page.evaluate(
    (prefix) =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => sessionStorage.getItem(key) ?? ''),
    APP_STORAGE_PREFIX + keyPrefix,
  );
}

/** The app writes asynchronously, so call this before a restart that must restore `text`. */
export async function waitForStoredText(phone: Phone, text: string): Promise<void> {
  await expect.poll(async () => (await readStoredValues(phone)).join()).toContain(text);
}
