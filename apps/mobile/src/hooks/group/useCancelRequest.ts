import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/DialogProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import type { GroupPreviewResponse } from '../../services/api/generatedApi';
import { updateGroupList } from '../../services/api/groupsApi';
import { useCancelJoinRequestMutation } from '../../services/api/joiningApi';
import { useAppDispatch } from '../../store/hooks';
import { useErrorToast } from '../request/useErrorToast';

interface CancelRequest {
  cancelRequest: () => Promise<void>;
  isCancelling: boolean;
}

/** Cancels the user's pending join request after a confirmation. */
export function useCancelRequest({ id: groupId, name }: GroupPreviewResponse): CancelRequest {
  const { t } = useTranslation('groups');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [cancelJoinRequest, { isLoading }] = useCancelJoinRequestMutation();

  async function cancelRequest(): Promise<void> {
    if (isLoading) return;
    const isConfirmed = await confirm({
      title: t('cancelRequest.title'),
      message: t('cancelRequest.message', { name }),
      confirmLabel: t('cancelRequest.confirm'),
      icon: faClock,
      cancelLabel: t('cancelRequest.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await cancelJoinRequest({ groupId });
    if (error) return showErrorToast(error);
    dispatch(
      updateGroupList((groupList) => {
        groupList.pendingGroups = groupList.pendingGroups.filter(({ id }) => id !== groupId);
      }),
    );
    showToast({ message: t('cancelRequest.done') });
  }

  return { cancelRequest, isCancelling: isLoading };
}
