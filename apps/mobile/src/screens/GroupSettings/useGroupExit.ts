import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/DialogProvider';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import type { GroupResponse } from '../../services/api/generatedApi';
import {
  endMembership,
  useDeleteGroupMutation,
  useLeaveGroupMutation,
} from '../../services/api/groupsApi';
import { useAppDispatch } from '../../store/hooks';

const ICONS = { leave: faRightFromBracket, delete: faTrash };

interface GroupExit {
  exitGroup: () => Promise<void>;
  isExiting: boolean;
}

/** Leaves or deletes the group after a confirmation. */
export function useGroupExit(
  { id: groupId, name }: GroupResponse,
  kind: 'leave' | 'delete',
): GroupExit {
  const { t } = useTranslation('groups');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const mutations = { leave: useLeaveGroupMutation(), delete: useDeleteGroupMutation() };
  const [sendRequest, { isLoading }] = mutations[kind];

  async function exitGroup(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${kind}.title`, { name }),
      message: t(`${kind}.message`),
      confirmLabel: t(`${kind}.action`),
      icon: ICONS[kind],
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await sendRequest({ groupId });
    if (error) showErrorToast(error);
    else dispatch(endMembership(groupId, kind === 'leave' ? 'left' : 'deleted'));
  }

  return { exitGroup, isExiting: isLoading };
}
