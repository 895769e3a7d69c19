import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/ja';
import 'moment/locale/zh-cn';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, type Language, MOMENT_LOCALES } from './language';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources = { en, zh, ja };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  ns: Object.keys(en),
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

// Importing a moment locale also activates it.
moment.locale(MOMENT_LOCALES[DEFAULT_LANGUAGE]);

/** Takes effect synchronously, because all resources are bundled. */
export function applyLanguage(language: Language): void {
  moment.locale(MOMENT_LOCALES[language]);
  void i18n.changeLanguage(language);
}
