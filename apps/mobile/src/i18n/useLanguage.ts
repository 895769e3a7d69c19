import { useSyncExternalStore } from 'react';

import { i18n } from './i18n';
import { DEFAULT_LANGUAGE, type Language, parseLanguageTag } from './language';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return parseLanguageTag(i18n.language) ?? DEFAULT_LANGUAGE;
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
