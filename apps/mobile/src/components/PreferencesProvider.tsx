import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';

import { useDevice } from '../device/DeviceContext';
import { applyLanguage, i18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/language';
import { useAppSelector } from '../store/hooks';
import { selectAppearance, selectLanguageSetting } from '../store/preferencesSlice';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useTheme } from '../theme/useTheme';
import { FontFamilyContext } from './Text';

function ThemedStatusBar(): ReactElement {
  const { colorScheme } = useTheme();
  return <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

/** Applies the user's appearance and language. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const appearance = useAppSelector(selectAppearance);
  const languageSetting = useAppSelector(selectLanguageSetting);
  const language = resolveLanguage(languageSetting, useLocales());

  useLayoutEffect(() => applyLanguage(language), [language]);
  useEffect(() => device.glyphs.applyLanguageSetting(languageSetting), [device, languageSetting]);
  useEffect(() => device.appearance.setAppearance(appearance), [appearance, device]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance={appearance}>
        <ThemedStatusBar />
        <FontFamilyContext value={device.glyphs.getFontFamily(language)}>
          {children}
        </FontFamilyContext>
      </ThemeProvider>
    </I18nextProvider>
  );
}
