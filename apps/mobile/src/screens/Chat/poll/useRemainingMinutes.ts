import { useCallback, useSyncExternalStore } from 'react';

const MS_PER_MINUTE = 60_000;
const CHECK_INTERVAL_MS = 1000;

/** Rounds up, so it returns 0 only once `deadline` has passed. It re-renders once a minute. */
export function useRemainingMinutes(deadline: string, isRunning: boolean): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isRunning ? setInterval(onChange, CHECK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((Date.parse(deadline) - Date.now()) / MS_PER_MINUTE)),
  );
}
