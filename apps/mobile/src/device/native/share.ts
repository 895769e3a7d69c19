import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import Share from 'react-native-share';

import type { ShareAdapter } from '../types';

/** Reads the raw payloads. The library's resolved ones, and `useIncomingShare`, fetch a shared URL. */
function takeIncomingText(): string {
  const values = getSharedPayloads().map(({ value }) => value);
  if (values.length > 0) clearSharedPayloads();
  // An iOS app can share a caption that holds the link, and then the link again.
  return values
    .filter((value) => !values.some((other) => other !== value && other.includes(value)))
    .join('\n');
}

export const share: ShareAdapter = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  subscribeToIncomingText(listener) {
    function reportIncomingText(): void {
      const text = takeIncomingText();
      if (text) listener(text);
    }

    reportIncomingText();
    // A share opens forkroll://expo-sharing. If iOS refuses that, the text waits for the next return.
    const subscriptions = [
      Linking.addEventListener('url', reportIncomingText),
      AppState.addEventListener('change', (status) => status === 'active' && reportIncomingText()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
