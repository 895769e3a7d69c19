import moment from 'moment';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '../../utils/dates';

function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(checkDate, moment().add(1, 'day').startOf('day').diff(moment()));
  }

  checkDate();
  // Timers pause in the background, where the time zone can also change.
  const appStateSubscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** Returns the device's calendar date as `YYYY-MM-DD`, and re-renders the caller at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChange, getLocalDate);
}
