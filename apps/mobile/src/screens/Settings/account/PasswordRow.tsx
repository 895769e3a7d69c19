import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '../../../components/account/CurrentPasswordField';
import { NewPasswordField } from '../../../components/account/NewPasswordField';
import { FormSheet } from '../../../components/form/FormSheet';
import { useToast } from '../../../components/overlay/ToastProvider';
import { SettingsRow } from '../../../components/SettingsRow';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../../hooks/form/useSheetForm';
import { useLanguage } from '../../../i18n/useLanguage';
import { useChangePasswordMutation } from '../../../services/api/accountApi';

const EMPTY_VALUES = { password: '', newPassword: '' };

export function PasswordRow(): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useSheetForm(isSheetVisible, EMPTY_VALUES);

  async function savePassword(values: typeof EMPTY_VALUES): Promise<void> {
    await changePassword({ changePasswordRequest: { ...values, language } }).unwrap();
    setIsSheetVisible(false);
    showToast({ message: t('password.saved') });
  }

  const submit = useFormSubmit(form, savePassword, { wrong_password: 'password' });

  return (
    <>
      <SettingsRow
        label={t('password.title')}
        icon={faKey}
        hue="orange"
        onPress={() => setIsSheetVisible(true)}
      />
      <FormSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('password.title')}
        message={t('password.message')}
        control={form.control}
        onSubmit={submit}
      >
        <CurrentPasswordField
          control={form.control}
          label={t('password.current')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('password.new')}
          onSubmitEditing={submit}
        />
      </FormSheet>
    </>
  );
}
