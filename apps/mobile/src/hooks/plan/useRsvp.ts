import { useState } from 'react';

import type { PlanSummary, RsvpStatus } from '../../services/api/generatedApi';
import { useSetRsvpMutation } from '../../services/api/plansApi';
import { waitForSync } from '../../services/feed/syncGroup';
import { useAppDispatch } from '../../store/hooks';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { useErrorToast } from '../request/useErrorToast';

export interface RsvpControls {
  /** Includes an answer that the server has not confirmed yet. */
  status: RsvpStatus | null;
  setStatus: (status: RsvpStatus) => void;
}

/** Requests run one at a time, so the server applies them in the order of the taps. */
export function useRsvp(groupId: string, plan: PlanSummary): RsvpControls {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const [setRsvp] = useSetRsvpMutation();
  const [enqueueTask] = useState(createTaskQueue);
  const [pending, setPending] = useState<{ status: RsvpStatus } | null>(null);

  function setStatus(status: RsvpStatus): void {
    const setRsvpRequest = { status, moveCount: plan.moveCount };
    setPending(setRsvpRequest);
    void enqueueTask(async () => {
      const { error } = await setRsvp({ groupId, planId: plan.id, setRsvpRequest });
      if (error) showErrorToast(error);
      else await dispatch(waitForSync(groupId));
      setPending((latest) => (latest === setRsvpRequest ? null : latest));
    });
  }

  return { status: pending?.status ?? plan.ownStatus, setStatus };
}
