import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '../../utils/cityTime';

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

function subscribeToMinutes(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        onChange();
        scheduleTick();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }
  scheduleTick();
  // Timers pause while the app is in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders at the next. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
}
