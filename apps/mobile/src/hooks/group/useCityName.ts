import { useCallback } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import type { CityResponse } from '../../services/api/generatedApi';

export const NAME_FIELDS = { en: 'nameEn', zh: 'nameZh', ja: 'nameJa' } as const;

/** Returns a function that gives a city's name in the app's language. */
export function useCityName(): (city: CityResponse) => string {
  const language = useLanguage();
  return useCallback((city) => city[NAME_FIELDS[language]], [language]);
}
