import { Linking } from 'react-native';

import type { LinkingAdapter } from '../types';

export const linking: LinkingAdapter = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  // Both platforms reject when no installed app handles the URL.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),

  openSettings: () => Linking.openSettings(),
};
