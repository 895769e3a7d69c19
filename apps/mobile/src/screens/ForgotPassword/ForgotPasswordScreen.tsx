import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/account/EmailField';
import { FormHeading } from '../../components/account/FormHeading';
import { MailSentNotice } from '../../components/account/MailSentNotice';
import { ResendButton } from '../../components/account/ResendButton';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBackHandler } from '../../hooks/device/useBackHandler';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useLanguage } from '../../i18n/useLanguage';
import type { RootScreenProps } from '../../navigation/types';
import { useRequestPasswordResetMutation } from '../../services/api/accountApi';
import { normalizeEmail } from '../../utils/email';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({ defaultValues: { email: route.params.email } });
  const returnToForm = (): void => setRecipient(null);
  useBackHandler(recipient !== null, returnToForm);

  async function sendResetMail(email: string): Promise<void> {
    await requestPasswordReset({ mailRequest: { email, language } }).unwrap();
    setRecipient(email);
  }

  const submit = useFormSubmit(form, ({ email }) => sendResetMail(normalizeEmail(email)));

  const header = (
    <>
      <ScreenHeader onBack={recipient ? returnToForm : navigation.goBack} />
      <OfflineBanner />
    </>
  );

  if (recipient) {
    return (
      <FormScreen
        header={header}
        footer={
          <>
            <Button label={t('forgotPassword.backToSignIn')} onPress={navigation.goBack} />
            <ResendButton isMailSent onResend={() => sendResetMail(recipient)} />
          </>
        }
      >
        <MailSentNotice messageKey="forgotPassword.sentMessage" email={recipient} />
      </FormScreen>
    );
  }

  return (
    <FormScreen header={header}>
      <FormHeading title={t('forgotPassword.title')} message={t('forgotPassword.message')} />
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={submit} />
      <FormError control={form.control} />
      <Button
        label={t('forgotPassword.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </FormScreen>
  );
}
