import { expect, type Locator, type Page, type Route } from '@playwright/test';

import type {} from '../../dev/browser/createBrowserDevice';
import type { FakeDeviceState } from '../../dev/fakes/fakeDeviceState';
import { API_URL } from './environment';

/** A method and a path in which `*` matches one segment, such as `GET /groups/*`. */
export type RequestPattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

type Restore = () => Promise<void>;

const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to )/;
const ACCESS_ERROR_PATTERN = /^Failed to load resource: .* status of 40[14] /;
const LAUNCH_TIMEOUT_MS = 90_000;

/** One launched app: its page, its fake device and its connection to the API. */
export class Phone {
  private readonly errors: string[] = [];
  private readonly allowedErrorPatterns: RegExp[] = [];
  private isOffline = false;

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(`${error}\n${error.stack}`));
    page.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.errors.push(`${message.text()} (${message.location().url})`);
    });
  }

  async launch(): Promise<void> {
    const [bundleResponse] = await Promise.all([
      this.page.waitForResponse(/\/index\.bundle/, { timeout: LAUNCH_TIMEOUT_MS }),
      this.page.goto(`/device.html?apiUrl=${API_URL}`, { timeout: LAUNCH_TIMEOUT_MS }),
    ]);
    if (bundleResponse.status() >= 400) {
      const metroResponse = await this.page.request.get(bundleResponse.url());
      throw new Error(`The preview bundle failed to build: ${await metroResponse.text()}`);
    }
  }

  /** Performs a cold start. Storage and the fake device state persist. */
  async restart(changes: Partial<FakeDeviceState> = {}): Promise<void> {
    await this.setDeviceState(changes);
    await this.launch();
  }

  getDeviceState(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.fakeDevice.getState());
  }

  setDeviceState(changes: Partial<FakeDeviceState>): Promise<void> {
    return this.page.evaluate((state) => window.fakeDevice.setState(state), changes);
  }

  shareIntoApp(text: string): Promise<void> {
    return this.page.evaluate((value) => window.fakeDevice.shareIntoApp(value), text);
  }

  openDeepLink(url: string): Promise<void> {
    return this.page.evaluate((deepLink) => window.fakeDevice.openDeepLink(deepLink), url);
  }

  /** Waits for a notification whose title or body contains `text`, and returns its id. */
  async waitForNotification(text: string): Promise<string> {
    let notificationId = '';
    await expect(async () => {
      const { notifications } = await this.getDeviceState();
      const match = notifications.find(({ title, body }) => `${title}\n${body}`.includes(text));
      if (!match) throw new Error(`"${text}" is not in ${JSON.stringify(notifications)}.`);
      notificationId = match.id;
    }).toPass({ timeout: 30_000 });
    return notificationId;
  }

  async pressNotification(text: string): Promise<void> {
    const notificationId = await this.waitForNotification(text);
    await this.page.evaluate((id) => window.fakeDevice.pressNotification(id), notificationId);
  }

  /** Decodes a screenshot of `qrCode`, which can be on another phone, for the scanner. */
  async scanQrCode(qrCode: Locator): Promise<string> {
    const png = await qrCode.screenshot();
    const imageUri = `data:image/png;base64,${png.toString('base64')}`;
    return this.page.evaluate((uri) => window.fakeDevice.showQrImage(uri), imageUri);
  }

  /** React Native for Web derives `AppState` from the document's visibility. */
  setAppState(appState: 'active' | 'background'): Promise<void> {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Blocks the API and reports the device as offline. Both persist across `restart`. */
  async goOffline(): Promise<void> {
    this.allowNetworkErrors();
    this.isOffline = true;
    await this.page.route(`${API_URL}/**`, (route) =>
      this.isOffline ? route.abort('internetdisconnected') : route.fallback(),
    );
    await this.setDeviceState({ isOnline: false });
  }

  async goOnline(): Promise<void> {
    this.isOffline = false;
    await this.setDeviceState({ isOnline: true });
  }

  /** Keeps matching requests pending until the returned function is called. */
  async holdRequests(pattern: RequestPattern): Promise<Restore> {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    await this.interceptRequests(pattern, (route) => released.then(() => route.fallback()));
    return async () => release();
  }

  /**
   * Fails matching requests until the returned function is called: with a network error, or with
   * the given response.
   */
  failRequests(
    pattern: RequestPattern,
    response?: { status: number; json?: object },
  ): Promise<Restore> {
    this.allowNetworkErrors();
    return this.interceptRequests(pattern, (route) =>
      response ? route.fulfill(response) : route.abort(),
    );
  }

  /** Lets the server process matching requests, but fails each before its response arrives. */
  dropResponses(pattern: RequestPattern): Promise<Restore> {
    this.allowNetworkErrors();
    return this.interceptRequests(pattern, async (route) => {
      await route.fetch();
      await route.abort();
    });
  }

  /** Allows the line that the browser logs for a failed request, such as an expected 409. */
  allowNetworkErrors(): void {
    this.allowErrors(NETWORK_ERROR_PATTERN);
  }

  /** For a test that ends a session or a membership: a request in flight then gets 401 or 404. */
  allowAccessErrors(): void {
    this.allowErrors(ACCESS_ERROR_PATTERN);
  }

  allowErrors(pattern: RegExp): void {
    this.allowedErrorPatterns.push(pattern);
  }

  /** Returns console errors, uncaught exceptions and crash reports that were not allowed. */
  async getUnexpectedErrors(): Promise<string[]> {
    const reportedErrors = this.page.isClosed()
      ? []
      : await this.page.evaluate(() => window.fakeDevice?.getState().reportedErrors ?? []);
    return [...this.errors, ...reportedErrors].filter(
      (error) => !this.allowedErrorPatterns.some((pattern) => pattern.test(error)),
    );
  }

  private async interceptRequests(
    pattern: RequestPattern,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<Restore> {
    const [method, path = ''] = pattern.split(' ');
    const pathPattern = new RegExp(`^${path.replaceAll('*', '[^/]+')}$`);
    let isActive = true;
    await this.page.route(
      (url) => url.origin === API_URL && pathPattern.test(url.pathname),
      (route) =>
        isActive && route.request().method() === method ? handleRoute(route) : route.fallback(),
    );
    return async () => void (isActive = false);
  }
}
