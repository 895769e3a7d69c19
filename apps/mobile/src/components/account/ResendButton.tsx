import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useCountdown } from '../../hooks/time/useCountdown';
import { Button } from '../Button';
import { useToast } from '../overlay/ToastProvider';
import { Text } from '../Text';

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

  if (remainingSeconds > 0) {
    return (
      <View style={styles.cooldown}>
        <Text role="timer" color="textSecondary" align="center" style={styles.digits}>
          {t('resend.cooldown', { seconds: remainingSeconds })}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="tinted"
      label={t('resend.submit')}
      isLoading={isSending}
      onPress={resendMail}
    />
  );
}

const styles = StyleSheet.create({
  // The height of the button, so that the footer does not move.
  cooldown: { minHeight: 48, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
