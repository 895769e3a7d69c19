import { useTranslation } from 'react-i18next';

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

  function changeVisit(
    visitedOn: string,
    apply: typeof sendRecord | typeof sendDelete,
    revert: typeof sendRecord | typeof sendDelete,
    message: string,
  ): void {
    const visit = { groupId, restaurantId, visitedOn };
    const action = {
      label: t('common:undo'),
      onPress: () => void revert(visit).unwrap().catch(showErrorToast),
    };
    apply(visit)
      .unwrap()
      .then(() => showToast({ message, action, isRaised: true }), showErrorToast);
  }

  return {
    recordVisit: (visitedOn = getLocalDate()) =>
      changeVisit(visitedOn, sendRecord, sendDelete, t('visits.recorded')),
    deleteVisit: (visitedOn) => changeVisit(visitedOn, sendDelete, sendRecord, t('visits.removed')),
    isRecording,
  };
}
