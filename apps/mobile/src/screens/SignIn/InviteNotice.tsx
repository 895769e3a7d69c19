import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import { useAppSelector } from '../../store/hooks';
import { selectPendingInviteCode } from '../../store/pendingInviteSlice';

export function InviteNotice(): ReactElement | null {
  const { t } = useTranslation('groups');
  const hasInvite = useAppSelector(selectPendingInviteCode) !== null;
  return hasInvite ? <InlineAlert tone="info" message={t('join.inviteWaiting')} /> : null;
}
