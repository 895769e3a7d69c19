import type { Browser, BrowserContext } from '@playwright/test';

import { DEVICE_STATE_KEY, SESSION_KEY, serializeSession } from '../../dev/browser/storageEntries';
import type { FakeDeviceState } from '../../dev/fakes/fakeDeviceState';
import type { TestUser } from './api';
import { METRO_URL } from './environment';
import { Phone } from './Phone';
import { getContextOptions, type Variant } from './variant';

export interface PhoneOptions extends Variant {
  device?: Partial<FakeDeviceState>;
}

/** Returns a phone in its own browser context, signed in as `user` and not yet launched. */
export async function createPhone(
  browser: Browser,
  user: TestUser | null,
  options: PhoneOptions,
): Promise<Phone> {
  const context = await browser.newContext(getContextOptions(options));

  // A banner would repeat text of the screen and cover its header.
  const deviceState = { areBannersVisible: false, ...options.device };
  const storageEntries = {
    [DEVICE_STATE_KEY]: JSON.stringify(deviceState),
    ...(user && {
      [SESSION_KEY]: serializeSession({ accessToken: user.accessToken, userId: user.id }),
    }),
  };
  await context.addInitScript((entries) => {
    const isFirstLaunch = location.protocol === 'http:' && sessionStorage.length === 0;
    if (isFirstLaunch) Object.assign(sessionStorage, entries);
  }, storageEntries);

  await context.addInitScript((fontScale) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(`html, body { text-size-adjust: ${fontScale * 100}% !important }`);
    document.adoptedStyleSheets.push(styleSheet);
  }, options.fontScale);

  await disableLiveReload(context);
  return new Phone(await context.newPage());
}

/** Mocks Metro's sockets, so that saving a source file does not reload the app during a test. */
export async function disableLiveReload(context: BrowserContext): Promise<void> {
  // Any route replaces the page's WebSocket class with a mock, which throws if the app closes its
  // socket at once. The static preview has no live reload, so it keeps the browser's class.
  if (!METRO_URL) return;
  await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
}
