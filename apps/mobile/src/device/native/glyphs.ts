import { requireNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { LANGUAGE_TAGS, parseLanguageTag } from '../../i18n/language';
import type { GlyphsAdapter } from '../types';

const IOS_FONT_FAMILIES = { en: undefined, zh: 'PingFang SC', ja: 'Hiragino Sans' };

/** Implemented in modules/app-locale, for Android only. */
interface AppLocaleModule {
  setLanguageTag(languageTag: string): void;
}

export function createGlyphsAdapter(): GlyphsAdapter {
  let hasSetLocale = false;

  return {
    applyLanguageSetting(setting) {
      // Until the app sets one, a per-app language is the user's choice in Android's settings.
      if (Platform.OS !== 'android' || (setting === 'system' && !hasSetLocale)) return;
      hasSetLocale = setting !== 'system';
      const languageTag = setting === 'system' ? '' : LANGUAGE_TAGS[setting];
      requireNativeModule<AppLocaleModule>('AppLocale').setLanguageTag(languageTag);
    },

    getFontFamily(language) {
      if (Platform.OS !== 'ios') return undefined;
      // The system font takes its forms from the first of Chinese and Japanese that the phone lists.
      const systemHanLanguage = getLocales()
        .map(({ languageTag }) => parseLanguageTag(languageTag))
        .find((candidate) => candidate === 'zh' || candidate === 'ja');
      return language === systemHanLanguage ? undefined : IOS_FONT_FAMILIES[language];
    },
  };
}
