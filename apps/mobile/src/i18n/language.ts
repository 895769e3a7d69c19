export const LANGUAGES = ['en', 'zh', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = 'system' | Language;

export const DEFAULT_LANGUAGE: Language = 'en';

/** `zh` is Simplified Chinese, also on a device that prefers Traditional Chinese. */
export const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', zh: 'zh-Hans', ja: 'ja' };

/** Untranslated, so that a user can find their language from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: '简体中文',
  ja: '日本語',
};

export const MOMENT_LOCALES: Record<Language, string> = { en: 'en', zh: 'zh-cn', ja: 'ja' };

/** Returns the supported language of a tag such as `zh-Hant-TW` or `zh_CN`, if there is one. */
export function parseLanguageTag(languageTag: string): Language | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** For `system`, returns the first supported language of `deviceLocales` (in preference order). */
export function resolveLanguage(
  setting: LanguageSetting,
  deviceLocales: readonly { languageTag: string }[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  const deviceLanguages = deviceLocales.map(({ languageTag }) => parseLanguageTag(languageTag));
  return deviceLanguages.find((language) => language !== undefined) ?? DEFAULT_LANGUAGE;
}
