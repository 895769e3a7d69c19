import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/useCountdown';
import { useErrorToast } from '../../hooks/useErrorToast';
import { Button } from '../Button';
import { useToast } from '../ToastProvider';

const COOLDOWN_SECONDS = 60;

interface ResendButtonProps {
  /** Starts with the cooldown running. */
  isMailSent: boolean;
  onResend: () => Promise<unknown>;
}

export function ResendButton({ isMailSent, onResend }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isSending, setIsSending] = useState(false);
  const { remainingSeconds, startCountdown } = useCountdown(isMailSent ? COOLDOWN_SECONDS : 0);
  const isCoolingDown = remainingSeconds > 0;

  async function resendMail(): Promise<void> {
    setIsSending(true);
    try {
      await onResend();
      startCountdown(COOLDOWN_SECONDS);
      showToast({ message: t('resend.sent') });
    } catch (error) {
      showErrorToast(error);
    }
    setIsSending(false);
  }

  return (
    <Button
      variant="tinted"
      label={
        isCoolingDown ? t('resend.cooldown', { seconds: remainingSeconds }) : t('resend.submit')
      }
      isDisabled={isCoolingDown}
      isLoading={isSending}
      onPress={resendMail}
    />
  );
}
