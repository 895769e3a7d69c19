import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { Unsubscribe } from '../../device/types';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsAppInState(status: AppStateStatus): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === status);
}
