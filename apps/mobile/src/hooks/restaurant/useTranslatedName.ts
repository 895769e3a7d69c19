import { useLanguage } from '../../i18n/useLanguage';
import type { PlaceResponse } from '../../services/api/generatedApi';
import { normalizeForSearch } from '../../utils/text';
import { NAME_FIELDS } from '../group/useCityName';

export type PlaceNames = Partial<Pick<PlaceResponse, 'name' | 'nameEn' | 'nameZh' | 'nameJa'>>;

/** Returns a function that gives a place's name in the app's language, unless `name` contains it. */
export function useTranslatedName(): (place: PlaceNames) => string | null {
  const field = NAME_FIELDS[useLanguage()];
  return (place) => {
    const translatedName = place[field];
    const localName = normalizeForSearch(place.name ?? '');
    return translatedName && !localName.includes(normalizeForSearch(translatedName))
      ? translatedName
      : null;
  };
}
