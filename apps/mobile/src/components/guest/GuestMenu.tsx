import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedRequest } from '../../hooks/request/useConfirmedRequest';
import { useReportSheet } from '../../hooks/safety/useReportSheet';
import type { GuestResponse } from '../../services/api/generatedApi';
import { useRemoveGuestMutation } from '../../services/api/guestsApi';
import { MenuButton } from '../overlay/MenuButton';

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
}: GuestMenuProps): ReactElement {
  const { t } = useTranslation(['guests', 'members']);
  const sendConfirmed = useConfirmedRequest();
  const { listSafetyActions, reportSheet } = useReportSheet(groupId);
  const [sendRemoval, { isLoading }] = useRemoveGuestMutation();

  const actions = listSafetyActions({ targetType: 'guest', targetId: guestId });
  if (canManage) {
    const onPress = (): void =>
      void sendConfirmed({
        title: t('members:remove.title', { name }),
        message: t('remove.message'),
        confirmLabel: t('members:remove.confirm'),
        icon: faUserMinus,
        isDestructive: true,
        send: () => sendRemoval({ groupId, mealId, guestId }),
        successMessage: t('members:remove.done', { name }),
      });
    actions.push({ label: t('remove.action'), icon: faUserMinus, isDestructive: true, onPress });
  }

  return (
    <>
      <MenuButton
        label={t('members:options', { name })}
        title={name}
        actions={actions}
        isLoading={isLoading}
      />
      {reportSheet}
    </>
  );
}
