import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '../../../components/account/CurrentPasswordField';
import { EmailField } from '../../../components/account/EmailField';
import { FormSheet } from '../../../components/form/FormSheet';
import { useToast } from '../../../components/overlay/ToastProvider';
import { SettingsRow } from '../../../components/SettingsRow';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../../hooks/form/useSheetForm';
import { useLanguage } from '../../../i18n/useLanguage';
import { useRequestEmailChangeMutation } from '../../../services/api/accountApi';
import { normalizeEmail } from '../../../utils/email';

/** The form starts with `pendingEmail`, so that submitting it again resends the link. */
export function EmailRow({ pendingEmail }: { pendingEmail: string | null }): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const language = useLanguage();
  const showToast = useToast();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useSheetForm(isSheetVisible, { email: pendingEmail ?? '', password: '' });

  async function sendLink({ email, password }: { email: string; password: string }): Promise<void> {
    const changeEmailRequest = { email: normalizeEmail(email), password, language };
    await requestEmailChange({ changeEmailRequest }).unwrap();
    setIsSheetVisible(false);
    showToast({ message: t('account:resend.sent') });
  }

  const submit = useFormSubmit(form, sendLink, {
    email_unchanged: 'email',
    wrong_password: 'password',
  });

  return (
    <>
      <SettingsRow
        label={t('email.title')}
        icon={faEnvelope}
        hue="blue"
        onPress={() => setIsSheetVisible(true)}
      />
      <FormSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('email.title')}
        message={t('email.message')}
        submitLabel={t('account:forgotPassword.submit')}
        control={form.control}
        onSubmit={submit}
      >
        <EmailField
          control={form.control}
          label={t('email.new')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <CurrentPasswordField control={form.control} onSubmitEditing={submit} />
      </FormSheet>
    </>
  );
}
