import Share from 'react-native-share';

import type { ShareAdapter } from '../types';

export const share: ShareAdapter = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
