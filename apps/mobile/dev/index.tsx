import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { i18n } from '../src/i18n/i18n';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { SystemBanners } from './browser/SystemBanners';
import { DevelopmentPanel } from './panel/DevelopmentPanel';

function getApiUrl(): string {
  // The query parameter lets one bundle serve test runs that each have their own API.
  const query = new URLSearchParams(window.parent.location.search);
  const apiUrl = query.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL or the apiUrl query parameter.');
  return apiUrl;
}

/** Uses a new element for each root, because the parent page outlives a reload of this one. */
function renderInto(container: HTMLElement | null, element: ReactElement): void {
  if (!container) return;
  const rootElement = container.ownerDocument.createElement('div');
  container.replaceChildren(rootElement);
  createRoot(rootElement).render(element);
}

const apiUrl = getApiUrl();
const { device, controls } = createBrowserDevice();
window.fakeDevice = controls;

// The browser selects Chinese or Japanese glyphs by the document's language.
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
renderInto(document.getElementById('banners'), <SystemBanners controls={controls} />);
// index.html holds the panel, and this page in a phone-sized frame.
renderInto(
  window.parent.document.getElementById('panel'),
  <DevelopmentPanel apiUrl={apiUrl} controls={controls} />,
);
