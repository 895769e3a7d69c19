import type { CityResponse } from '../../src/services/api/generatedApi';

export function createCity(name: string): CityResponse {
  return {
    id: name,
    nameEn: name,
    nameZh: name,
    nameJa: name,
    countryCode: 'JP',
    region: name,
    regionZh: name,
    regionJa: name,
    lat: 35,
    lng: 139,
    timeZone: 'Asia/Tokyo',
    holidays: [],
  };
}
