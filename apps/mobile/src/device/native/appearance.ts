import { Appearance } from 'react-native';

import type { AppearanceAdapter } from '../types';

export const appearance: AppearanceAdapter = {
  setAppearance(setting) {
    Appearance.setColorScheme(setting === 'system' ? 'unspecified' : setting);
  },
};
