import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../../src/i18n/language';
import { en } from '../../src/i18n/locales/en';
import { ja } from '../../src/i18n/locales/ja';
import { zh } from '../../src/i18n/locales/zh';

type Namespace = keyof typeof en;

/** Takes keys with their namespace, such as `groups:title`. */
export type Translate = TFunction<['common', ...Namespace[]]>;

export function createTranslator(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    resources: { en, zh, ja },
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`The translation key "${key}" is missing in "${language}".`);
    },
  });
  return i18n.t as Translate;
}
