import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MailSentNotice } from '../../components/account/MailSentNotice';
import { ResendButton } from '../../components/account/ResendButton';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { useLanguage } from '../../i18n/useLanguage';
import type { RootScreenProps } from '../../navigation/types';
import { useLogInMutation, useResendVerificationMutation } from '../../services/api/accountApi';
import { toApiError } from '../../services/api/apiError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingLogin, verificationEnded } from '../../store/pendingLoginSlice';

export function VerifyScreen({ navigation }: RootScreenProps<'Verify'>): ReactElement | null {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const pendingLogin = useAppSelector(selectPendingLogin);
  const [logIn, { error, isLoading }] = useLogInMutation();
  const [resendVerification] = useResendVerificationMutation();

  useEffect(() => () => void dispatch(verificationEnded()), [dispatch]);

  if (!pendingLogin) return null;
  const { email, password, isMailSent } = pendingLogin;
  // Signing up with the address of a verified account succeeds and leaves its password unchanged.
  const isExistingAccount = toApiError(error).code === 'invalid_credentials';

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
            isLoading={isLoading}
            onPress={() => logIn({ loginRequest: { email, password } })}
          />
          <ResendButton
            isMailSent={isMailSent}
            onResend={() => resendVerification({ mailRequest: { email, language } }).unwrap()}
          />
        </>
      }
    >
      <MailSentNotice messageKey="verify.message" email={email} />
      {error && (
        <InlineAlert
          message={isExistingAccount ? t('verify.existingAccount') : getErrorMessage(error)}
          action={
            isExistingAccount
              ? { label: t('signIn.submit'), onPress: () => navigation.popTo('SignIn') }
              : undefined
          }
        />
      )}
    </FormScreen>
  );
}
