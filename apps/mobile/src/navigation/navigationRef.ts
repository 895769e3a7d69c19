import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from code that runs outside a screen, such as a notification handler. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
