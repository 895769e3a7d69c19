import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '../../components/account/CurrentPasswordField';
import { MailSentNotice } from '../../components/account/MailSentNotice';
import { ResendButton } from '../../components/account/ResendButton';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useLanguage } from '../../i18n/useLanguage';
import type { RootScreenProps } from '../../navigation/types';
import { useLogInMutation, useResendVerificationMutation } from '../../services/api/accountApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingLogin, verificationEnded } from '../../store/pendingLoginSlice';

export function VerifyScreen({ navigation }: RootScreenProps<'Verify'>): ReactElement | null {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { email, password, isMailSent } = useAppSelector(selectPendingLogin);
  const [logIn] = useLogInMutation();
  const [resendVerification] = useResendVerificationMutation();
  const form = useForm({ defaultValues: { password: password ?? '' } });
  const submit = useFormSubmit(form, (values) =>
    logIn({ loginRequest: { email: email ?? '', password: values.password, language } }).unwrap(),
  );

  useEffect(() => () => void dispatch(verificationEnded()), [dispatch]);

  if (email === null) return null;

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader onBack={navigation.goBack} />
          <OfflineBanner />
        </>
      }
      footer={
        <>
          <Button
            label={t('verify.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
          <ResendButton
            isMailSent={isMailSent}
            onResend={() => resendVerification({ mailRequest: { email, language } }).unwrap()}
          />
        </>
      }
    >
      <MailSentNotice messageKey="verify.message" email={email} />
      {/* A restart keeps the address, but not the password. */}
      {password === null && (
        <CurrentPasswordField
          control={form.control}
          description={t('verify.passwordDescription')}
          onSubmitEditing={submit}
        />
      )}
      <FormError control={form.control} />
      {/* The server answers alike for a registered address, so only the mail tells the user. */}
      {form.formState.errors.root && (
        <Button
          variant="text"
          size="small"
          label={t('verify.existingAccount')}
          onPress={() => navigation.popTo('SignIn')}
        />
      )}
    </FormScreen>
  );
}
