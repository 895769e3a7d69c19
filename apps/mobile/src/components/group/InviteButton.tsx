import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { useState, type ReactElement } from 'react';

import type { GroupResponse } from '../../services/api/generatedApi';
import { Button } from '../Button';
import { InviteSheet } from './InviteSheet';

export function InviteButton({
  group,
  label,
}: {
  group: GroupResponse;
  label: string;
}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon={faQrcode}
        label={label}
        onPress={() => setIsSheetVisible(true)}
      />
      <InviteSheet
        group={group}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
