import { useCallback, useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

export interface Countdown {
  remainingSeconds: number;
  startCountdown: (seconds: number) => void;
}

/** Counts against the clock, because timers pause while the app is in the background. */
export function useCountdown(initialSeconds: number): Countdown {
  const [now, setNow] = useState(() => Date.now());
  const [endTime, setEndTime] = useState(now + initialSeconds * MS_PER_SECOND);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - now) / MS_PER_SECOND));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNow(Date.now()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);

  const startCountdown = useCallback((seconds: number) => {
    const startTime = Date.now();
    setNow(startTime);
    setEndTime(startTime + seconds * MS_PER_SECOND);
  }, []);

  return { remainingSeconds, startCountdown };
}
