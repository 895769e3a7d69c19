import { useState } from 'react';

import { useErrorToast } from '../../hooks/request/useErrorToast';
import {
  useSetRoutinePausedMutation,
  useSetRoutineSkippedMutation,
} from '../../services/api/routinesApi';
import { waitForSync } from '../../services/feed/syncGroup';
import { useAppDispatch } from '../../store/hooks';

interface RoutineActions {
  setPaused(isPaused: boolean): Promise<void>;
  setSkipped(runDate: string, isSkipped: boolean): Promise<void>;
  /** "pause" or a date, until the cached routine shows the change. */
  pendingChange: string | null;
}

export function useRoutineActions(groupId: string, routineId: string): RoutineActions {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const [setRoutinePaused] = useSetRoutinePausedMutation();
  const [setRoutineSkipped] = useSetRoutineSkippedMutation();
  const [pendingChange, setPendingChange] = useState<string | null>(null);

  async function trackChange(change: string, request: Promise<{ error?: unknown }>): Promise<void> {
    setPendingChange(change);
    const { error } = await request;
    if (error) showErrorToast(error);
    else await dispatch(waitForSync(groupId));
    setPendingChange((latest) => (latest === change ? null : latest));
  }

  const ids = { groupId, routineId };
  return {
    pendingChange,
    setPaused: (isPaused) =>
      trackChange('pause', setRoutinePaused({ ...ids, setPausedRequest: { isPaused } })),
    setSkipped: (runDate, isSkipped) =>
      trackChange(
        runDate,
        setRoutineSkipped({ ...ids, runDate, setSkippedRequest: { isSkipped } }),
      ),
  };
}
