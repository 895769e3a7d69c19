import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useConfirm } from '../../components/overlay/DialogProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import type { ChoiceMethod } from '../../services/api/generatedApi';
import { useDeleteVisitMutation, useRecordVisitMutation } from '../../services/api/restaurantsApi';
import { getLocalDate } from '../../utils/dates';
import { useErrorToast } from '../request/useErrorToast';
import { useDateFormatter } from '../time/useDateFormatter';

export interface VisitRecorder {
  /** Records a visit, by default on today's local date, and offers Undo. */
  recordVisit: (visitedOn?: string) => void;
  /** Asks first, because recording the visit again would not restore who came. */
  deleteVisit: (visitedOn: string) => Promise<void>;
  isRecording: boolean;
}

export function useRecordVisit(
  groupId: string,
  restaurantId: string,
  choiceMethod?: ChoiceMethod,
): VisitRecorder {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const showToast = useToast();
  const confirm = useConfirm();
  const { formatDayLabel } = useDateFormatter();
  const showErrorToast = useErrorToast();
  const [sendRecord, { isLoading: isRecording }] = useRecordVisitMutation();
  const [sendDelete] = useDeleteVisitMutation();

  function recordVisit(visitedOn = getLocalDate()): void {
    // With its id, the Undo withdraws only this recording, and not another member's.
    const recording = { groupId, restaurantId, visitedOn, recordingId: createUuid() };
    const undo = (): void =>
      void sendDelete(recording)
        .unwrap()
        .catch((error) => showErrorToast(error, undo));
    const toast = {
      message: t('visits.recorded'),
      action: { label: t('common:undo'), onPress: undo },
      isRaised: true,
    };
    sendRecord({ ...recording, choiceMethod })
      .unwrap()
      .then(() => showToast(toast), showErrorToast);
  }

  async function deleteVisit(visitedOn: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visits.deleteTitle'),
      message: t('visits.deleteMessage', { date: formatDayLabel(visitedOn) }),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendDelete({ groupId, restaurantId, visitedOn })
      .unwrap()
      .then(() => showToast({ message: t('visits.removed') }), showErrorToast);
  }

  return { recordVisit, deleteVisit, isRecording };
}
