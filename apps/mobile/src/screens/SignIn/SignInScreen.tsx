import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrentPasswordField } from '../../components/account/CurrentPasswordField';
import { EmailField } from '../../components/account/EmailField';
import { BrandIllustration } from '../../components/BrandIllustration';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { Gradient } from '../../components/Gradient';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useLanguage } from '../../i18n/useLanguage';
import type { RootScreenProps } from '../../navigation/types';
import { useLogInMutation } from '../../services/api/accountApi';
import { toApiError } from '../../services/api/apiError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingLogin, verificationStarted } from '../../store/pendingLoginSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { normalizeEmail } from '../../utils/email';
import { LanguageButton } from './LanguageButton';
import { PendingLinkNotice } from './PendingLinkNotice';
import { SignOutNotice } from './SignOutNotice';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { avatarColors, colors } = useTheme();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const dispatch = useAppDispatch();
  const [logIn] = useLogInMutation();
  const language = useLanguage();
  const [restoredEmail] = useState(useAppSelector(selectPendingLogin).email);
  const form = useForm({ defaultValues: { email: restoredEmail ?? '', password: '' } });

  // The app was closed during verification, as it can be while the user reads the mail.
  useEffect(() => {
    if (restoredEmail !== null) navigation.navigate('Verify');
  }, [navigation, restoredEmail]);

  const submit = useFormSubmit(form, async ({ email, password }) => {
    const credentials = { email: normalizeEmail(email), password };
    const { error } = await logIn({ loginRequest: { ...credentials, language } });
    if (!error) return;
    if (toApiError(error).code !== 'email_not_verified') throw error;
    dispatch(verificationStarted({ ...credentials, isMailSent: false }));
    navigation.navigate('Verify');
  });

  return (
    <FormScreen
      header={<OfflineBanner />}
      backdrop={
        <View style={styles.backdrop}>
          <Gradient
            colors={[avatarColors.blue.background, colors.background]}
            direction="vertical"
          />
        </View>
      }
      contentStyle={styles.content}
    >
      <LanguageButton />
      <View style={[styles.brand, isShortScreen ? styles.shortHeight : styles.regularHeight]}>
        <BrandIllustration scale={isShortScreen ? 0.55 : 1} />
        <Text role="heading" variant="display" style={styles.appName}>
          {t('common:appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('tagline')}
        </Text>
      </View>
      <SignOutNotice />
      <PendingLinkNotice />
      <EmailField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField control={form.control} onSubmitEditing={submit} />
      <Button
        variant="text"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgotPassword}
      />
      <FormError control={form.control} />
      <Button label={t('signIn.submit')} isLoading={form.formState.isSubmitting} onPress={submit} />
      <View style={styles.signUp}>
        <Text variant="label" color="textSecondary">
          {t('signIn.newHere')}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  backdrop: { height: '45%' },
  content: { paddingHorizontal: spacing.xxl },
  brand: { alignItems: 'center', gap: spacing.xs },
  // Clears the language button.
  shortHeight: { marginTop: spacing.xxl },
  regularHeight: { marginTop: '10%', marginBottom: spacing.md },
  appName: { marginTop: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
