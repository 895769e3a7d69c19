import { useLanguage } from '../../i18n/useLanguage';

export interface PlaceArea {
  area?: string | null;
  areaEn?: string | null;
}

/** Returns a function that gives a place's area, in Latin letters if the app is in English. */
export function useAreaName(): (place: PlaceArea) => string | null {
  const isEnglish = useLanguage() === 'en';
  return ({ area, areaEn }) => (isEnglish ? areaEn : null) ?? area ?? null;
}
