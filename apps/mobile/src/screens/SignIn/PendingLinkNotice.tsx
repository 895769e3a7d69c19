import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import { useAppSelector } from '../../store/hooks';
import { selectPendingInviteCode } from '../../store/pendingInviteSlice';
import { selectSharedText } from '../../store/sharedTextSlice';

/** Says that an invite or a shared place will open after signing in. */
export function PendingLinkNotice(): ReactElement | null {
  const { t } = useTranslation(['groups', 'addRestaurant']);
  const hasInvite = useAppSelector(selectPendingInviteCode) !== null;
  const hasSharedText = useAppSelector(selectSharedText) !== null;
  if (!hasInvite && !hasSharedText) return null;
  const message = t(hasInvite ? 'join.inviteWaiting' : 'addRestaurant:shared.needsSignIn');
  return <InlineAlert tone="info" message={message} />;
}
