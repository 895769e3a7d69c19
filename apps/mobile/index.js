// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so these two load first.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeDevice, parseApiUrl } from './src/device/native';
import { fetchNotificationsInBackground } from './src/services/notifications/fetchNotificationsInBackground';

const device = createNativeDevice({
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  googleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY,
  backgroundTask: () => fetchNotificationsInBackground({ device, apiUrl }),
});
const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);

registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
