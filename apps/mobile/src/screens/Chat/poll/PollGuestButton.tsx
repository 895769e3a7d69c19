import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { GuestSheet } from '../../../components/guest/GuestSheet';
import { useCurrentMinute } from '../../../hooks/time/useCurrentMinute';
import type { PollResponse } from '../../../services/api/generatedApi';

/** A link shows the result for this long after the poll, so it must stay revocable. */
const LINK_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

export function PollGuestButton({
  groupId,
  poll,
}: {
  groupId: string;
  poll: PollResponse;
}): ReactElement | null {
  const { t } = useTranslation('guests');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const nowMs = useCurrentMinute();
  if (nowMs > Date.parse(poll.closesAt) + LINK_LIFETIME_MS) return null;

  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon={faLink}
        label={t('action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <GuestSheet
        groupId={groupId}
        mealId={poll.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
