import type { CityResponse } from '../../services/api/generatedApi';
import { joinDetails, normalizeForSearch } from '../../utils/text';

function formatRegion({ nameEn, region, countryCode }: CityResponse): string {
  const repeatsName = normalizeForSearch(region).startsWith(normalizeForSearch(nameEn));
  return joinDetails([!repeatsName && region, countryCode]);
}

/** Returns the region and the country, and the position if a city in `cities` shares all three. */
export function describeCityArea(city: CityResponse, cities: CityResponse[]): string {
  const region = formatRegion(city);
  const isAmbiguous = cities.some(
    (other) =>
      other.id !== city.id && other.nameEn === city.nameEn && formatRegion(other) === region,
  );
  return joinDetails([region, isAmbiguous && `${city.lat.toFixed(2)}°, ${city.lng.toFixed(2)}°`]);
}
