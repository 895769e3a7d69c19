import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { toApiError } from '../../services/api/apiError';
import { useLazyGetInvitedGroupQuery } from '../../services/api/joiningApi';
import { parseInviteCode } from '../../utils/inviteCode';

interface InviteScan {
  handleScan: (text: string) => Promise<void>;
  isLookingUp: boolean;
  failure: { message: string; isRetryable: boolean } | null;
  /** Accepts the last QR code again. */
  resetScan: () => void;
}

/** Looks up each scanned QR code once, and calls `onFound` with a code that belongs to a group. */
export function useInviteScan(onFound: (inviteCode: string) => void): InviteScan {
  const { t } = useTranslation('groups');
  const getErrorMessage = useErrorMessage();
  const [getInvitedGroup, { isFetching }] = useLazyGetInvitedGroupQuery();
  const [failure, setFailure] = useState<InviteScan['failure']>(null);
  const lastText = useRef<string | null>(null);

  async function handleScan(text: string): Promise<void> {
    if (text === lastText.current || isFetching) return;
    lastText.current = text;
    const code = parseInviteCode(text);
    if (code === null) return setFailure({ message: t('scan.foreign'), isRetryable: false });

    setFailure(null);
    const { error } = await getInvitedGroup({ code });
    if (error) {
      const isRetryable = toApiError(error).code !== 'invite_not_found';
      return setFailure({ message: getErrorMessage(error), isRetryable });
    }
    void notificationAsync(NotificationFeedbackType.Success);
    onFound(code);
  }

  function resetScan(): void {
    lastText.current = null;
    setFailure(null);
  }

  return { handleScan, isLookingUp: isFetching, failure, resetScan };
}
