import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';
import type { CityResponse } from '../../services/api/generatedApi';
import { joinDetails, normalizeForSearch } from '../../utils/text';

const REGION_FIELDS = { en: 'region', zh: 'regionZh', ja: 'regionJa' } as const;

/** Returns the region and the country, and the position if a city in `cities` shares all three. */
export function describeCityArea(
  city: CityResponse,
  cities: CityResponse[],
  t: TFunction<'countries'>,
  language: Language,
): string {
  const { id, nameEn, region, countryCode, lat, lng } = city;
  const repeatsName = normalizeForSearch(region).startsWith(normalizeForSearch(nameEn));
  const isAmbiguous = cities.some(
    (other) =>
      other.id !== id &&
      other.nameEn === nameEn &&
      other.region === region &&
      other.countryCode === countryCode,
  );
  return joinDetails([
    !repeatsName && city[REGION_FIELDS[language]],
    t(countryCode, { defaultValue: countryCode }),
    isAmbiguous && `${lat.toFixed(2)}°, ${lng.toFixed(2)}°`,
  ]);
}
