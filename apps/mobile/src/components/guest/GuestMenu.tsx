import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/request/useErrorToast';
import type { GuestResponse } from '../../services/api/generatedApi';
import { useRemoveGuestMutation } from '../../services/api/guestsApi';
import { IconButton } from '../IconButton';
import { ActionSheet, type SheetAction } from '../overlay/ActionSheet';
import { useConfirm } from '../overlay/DialogProvider';
import { useToast } from '../overlay/ToastProvider';

interface GuestMenuProps {
  groupId: string;
  /** The id of a plan or of a poll. */
  mealId: string;
  guest: GuestResponse;
  canManage: boolean;
}

export function GuestMenu({
  groupId,
  mealId,
  guest: { id: guestId, name },
  canManage,
}: GuestMenuProps): ReactElement | null {
  const { t } = useTranslation(['guests', 'members']);
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [sendRemoval, { isLoading }] = useRemoveGuestMutation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  async function removeGuest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members:remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('members:remove.confirm'),
      icon: faUserMinus,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await sendRemoval({ groupId, mealId, guestId });
    if (error) showErrorToast(error);
    else showToast({ message: t('members:remove.done', { name }) });
  }

  const actions: SheetAction[] = canManage
    ? [{ label: t('remove.action'), icon: faUserMinus, isDestructive: true, onPress: removeGuest }]
    : [];
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton
        variant="plain"
        icon={faEllipsis}
        label={t('members:options', { name })}
        isLoading={isLoading}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={name}
        actions={actions}
      />
    </>
  );
}
