import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/account/EmailField';
import { FormHeading } from '../../components/account/FormHeading';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useTextRules } from '../../hooks/form/useTextRules';
import { useLanguage } from '../../i18n/useLanguage';
import type { RootScreenProps } from '../../navigation/types';
import { useSignUpMutation } from '../../services/api/accountApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useAppDispatch } from '../../store/hooks';
import { verificationStarted } from '../../store/pendingLoginSlice';
import { normalizeEmail } from '../../utils/email';
import { PolicyLinks } from './PolicyLinks';

const FIELD_LIMITS = LIMITS.SignUpRequest;

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const createRules = useTextRules();
  const [signUp] = useSignUpMutation();
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } });
  useDiscardGuard(form.formState.isDirty && !form.formState.isSubmitSuccessful);

  const submit = useFormSubmit(form, async ({ displayName, email, password }) => {
    const credentials = { email: normalizeEmail(email), password };
    await signUp({ signUpRequest: { ...credentials, displayName, language } }).unwrap();
    dispatch(verificationStarted({ ...credentials, isMailSent: true }));
    navigation.navigate('Verify');
  });

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader onBack={navigation.goBack} />
          <OfflineBanner />
        </>
      }
    >
      <FormHeading title={t('signUp.title')} message={t('signUp.message')} />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('displayName')}
        description={t('displayNameDescription')}
        rules={createRules(FIELD_LIMITS.displayName)}
        characterLimit={FIELD_LIMITS.displayName.maxLength}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button label={t('signUp.submit')} isLoading={form.formState.isSubmitting} onPress={submit} />
      <PolicyLinks />
    </FormScreen>
  );
}
