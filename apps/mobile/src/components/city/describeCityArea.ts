import type { TFunction } from 'i18next';

import type { CityResponse } from '../../services/api/generatedApi';
import { joinDetails, normalizeForSearch } from '../../utils/text';

/** Returns the region and the country, and the position if a city in `cities` shares all three. */
export function describeCityArea(
  city: CityResponse,
  cities: CityResponse[],
  t: TFunction<'countries'>,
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
    !repeatsName && region,
    t(countryCode, { defaultValue: countryCode }),
    isAmbiguous && `${lat.toFixed(2)}°, ${lng.toFixed(2)}°`,
  ]);
}
