import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/DialogProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import type { MemberResponse } from '../../services/api/generatedApi';
import { useTransferOwnershipMutation } from '../../services/api/groupsApi';
import { useErrorToast } from '../request/useErrorToast';

interface TransferOwnership {
  transferOwnership: (member: MemberResponse) => Promise<void>;
  isTransferring: boolean;
}

/** Makes a member the owner after a confirmation. */
export function useTransferOwnership(groupId: string): TransferOwnership {
  const { t } = useTranslation('members');
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [sendTransfer, { isLoading }] = useTransferOwnershipMutation();

  async function transferOwnership({ userId, displayName: name }: MemberResponse): Promise<void> {
    const isConfirmed = await confirm({
      title: t('transfer.title', { name }),
      message: t('transfer.message'),
      confirmLabel: t('transfer.action'),
      icon: faCrown,
      hue: 'orange',
    });
    if (!isConfirmed) return;
    const { error } = await sendTransfer({ groupId, transferOwnershipRequest: { userId } });
    if (error) showErrorToast(error);
    else showToast({ message: t('transfer.done', { name }) });
  }

  return { transferOwnership, isTransferring: isLoading };
}
