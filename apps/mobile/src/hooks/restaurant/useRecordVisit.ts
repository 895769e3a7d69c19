import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useToast } from '../../components/overlay/ToastProvider';
import { useDeleteVisitMutation, useRecordVisitMutation } from '../../services/api/restaurantsApi';
import { getLocalDate } from '../../utils/dates';
import { useErrorToast } from '../request/useErrorToast';

export interface VisitRecorder {
  /** Records a visit, by default on today's local date, and offers Undo. */
  recordVisit: (visitedOn?: string) => void;
  /** Deletes a visit and offers Undo. */
  deleteVisit: (visitedOn: string) => void;
  isRecording: boolean;
}

export function useRecordVisit(groupId: string, restaurantId: string): VisitRecorder {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [sendRecord, { isLoading: isRecording }] = useRecordVisitMutation();
  const [sendDelete] = useDeleteVisitMutation();

  function offerUndo(message: string, undo: () => Promise<unknown>): void {
    const attemptUndo = (): void =>
      void undo().catch((error) => showErrorToast(error, attemptUndo));
    showToast({
      message,
      action: { label: t('common:undo'), onPress: attemptUndo },
      isRaised: true,
    });
  }

  function recordVisit(visitedOn = getLocalDate()): void {
    // With its id, the Undo withdraws only this recording, and not another member's.
    const recording = { groupId, restaurantId, visitedOn, recordingId: createUuid() };
    const undo = (): Promise<unknown> => sendDelete(recording).unwrap();
    sendRecord(recording)
      .unwrap()
      .then(() => offerUndo(t('visits.recorded'), undo), showErrorToast);
  }

  function deleteVisit(visitedOn: string): void {
    const visit = { groupId, restaurantId, visitedOn };
    const undo = (): Promise<unknown> => sendRecord(visit).unwrap();
    sendDelete(visit)
      .unwrap()
      .then(() => offerUndo(t('visits.removed'), undo), showErrorToast);
  }

  return { recordVisit, deleteVisit, isRecording };
}
