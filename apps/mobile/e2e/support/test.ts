import { test as base, expect } from '@playwright/test';

import type { TestUser } from './api';
import { createPhone, type PhoneOptions } from './createPhone';
import { createTranslator, type Translate } from './createTranslator';
import type { Phone } from './Phone';
import { createDefaultVariant, type Variant } from './variant';

interface LaunchOptions extends Partial<PhoneOptions> {
  /** Runs before the first request, to hold or fail one. */
  beforeLaunch?(phone: Phone): unknown;
}

interface Fixtures {
  variantOverrides: Partial<Variant>;
  variant: Variant;
  t: Translate;
  /** Launches the app on a new phone, signed in as `user` or signed out. */
  openApp(user: TestUser | null, options?: LaunchOptions): Promise<Phone>;
}

export type OpenApp = Fixtures['openApp'];

export const test = base.extend<Fixtures>({
  variantOverrides: [{}, { option: true }],
  variant: ({ variantOverrides }, provide) =>
    provide({ ...createDefaultVariant(), ...variantOverrides }),
  t: ({ variant }, provide) => provide(createTranslator(variant.language)),
  openApp: async ({ browser, variant }, provide) => {
    const phones: Phone[] = [];
    await provide(async (user, { beforeLaunch, ...options } = {}) => {
      const phone = await createPhone(browser, user, { ...variant, ...options });
      phones.push(phone);
      await beforeLaunch?.(phone);
      await phone.launch();
      return phone;
    });
    const errors = await Promise.all(phones.map((phone) => phone.getUnexpectedErrors()));
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(errors.flat(), 'console errors, exceptions and crash reports').toEqual([]);
  },
});

export { expect };
