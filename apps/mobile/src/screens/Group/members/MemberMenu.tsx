import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { useConfirm } from '../../../components/overlay/DialogProvider';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useTransferOwnership } from '../../../hooks/group/useTransferOwnership';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import type { MemberResponse } from '../../../services/api/generatedApi';
import { useRemoveMemberMutation } from '../../../services/api/groupsApi';

/** The owner's actions on another member. */
export function MemberMenu({
  groupId,
  member,
}: {
  groupId: string;
  member: MemberResponse;
}): ReactElement {
  const { t } = useTranslation('members');
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { transferOwnership, isTransferring } = useTransferOwnership(groupId);
  const [sendRemoval, { isLoading: isRemoving }] = useRemoveMemberMutation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const name = member.displayName;

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      icon: faUserMinus,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await sendRemoval({ groupId, userId: member.userId });
    if (error) showErrorToast(error);
    else showToast({ message: t('remove.done', { name }) });
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={faEllipsis}
        label={t('options', { name })}
        isLoading={isRemoving || isTransferring}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={name}
        actions={[
          { label: t('transfer.action'), icon: faCrown, onPress: () => transferOwnership(member) },
          {
            label: t('remove.action'),
            icon: faUserMinus,
            isDestructive: true,
            onPress: removeMember,
          },
        ]}
      />
    </>
  );
}
