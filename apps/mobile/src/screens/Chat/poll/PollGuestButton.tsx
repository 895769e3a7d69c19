import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { GuestSheet } from '../../../components/guest/GuestSheet';

export function PollGuestButton({
  groupId,
  pollId,
}: {
  groupId: string;
  pollId: string;
}): ReactElement {
  const { t } = useTranslation('guests');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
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
        mealId={pollId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
