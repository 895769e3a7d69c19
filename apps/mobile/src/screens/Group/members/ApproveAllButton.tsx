import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/overlay/DialogProvider';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import type { JoinRequestResponse } from '../../../services/api/generatedApi';
import { useApproveJoinRequestsMutation } from '../../../services/api/joiningApi';

interface ApproveAllButtonProps {
  groupId: string;
  requests: JoinRequestResponse[];
}

/** Approves `requests` as they were at the press, so one that arrives later stays pending. */
export function ApproveAllButton({ groupId, requests }: ApproveAllButtonProps): ReactElement {
  const { t } = useTranslation('members');
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [sendApprovals, { isLoading }] = useApproveJoinRequestsMutation();

  async function approveRequests(): Promise<void> {
    const requestIds = requests.map(({ id }) => id);
    const isConfirmed = await confirm({
      title: t('approveAll.title', { total: requestIds.length }),
      message: t('approveAll.message'),
      confirmLabel: t('approveAll.action'),
      icon: faUserCheck,
    });
    if (!isConfirmed) return;
    const { error } = await sendApprovals({ groupId, approveJoinRequestsRequest: { requestIds } });
    if (error) showErrorToast(error);
    else showToast({ message: t('approveAll.done') });
  }

  return (
    <Button
      variant="tinted"
      size="small"
      label={t('approveAll.action')}
      isLoading={isLoading}
      onPress={approveRequests}
    />
  );
}
