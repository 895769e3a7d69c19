import { useCallback, useSyncExternalStore } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectClockOffsetMs } from '../../store/serverClockSlice';

const MS_PER_SECOND = 1000;
const SECONDS_PER_MINUTE = 60;
const CHECK_INTERVAL_MS = 250;

/**
 * Returns the time until `deadline` by the server's clock, and 0 only once it has passed. Before
 * the last minute it rounds up to whole minutes, so the caller re-renders once a minute.
 */
export function useRemainingSeconds(deadline: string, isRunning = true): number {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isRunning ? setInterval(onChange, CHECK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () => {
    const seconds = (Date.parse(deadline) - Date.now() - offsetMs) / MS_PER_SECOND;
    const step = seconds > SECONDS_PER_MINUTE ? SECONDS_PER_MINUTE : 1;
    return Math.max(0, Math.ceil(seconds / step) * step);
  });
}
