import type { RestaurantResponse } from '../../../services/api/generatedApi';
import { getFullName } from '../../../utils/restaurantName';

interface LocalLanguage {
  request: string;
  nameField?: 'nameZh' | 'nameJa';
}

export interface TaxiText {
  /** "Please take me here", in the driver's language. */
  request: string;
  name: string;
  address: string | null;
}

const TRADITIONAL_CHINESE: LocalLanguage = { request: '請帶我去這裡', nameField: 'nameZh' };
/** The driver reads these, so they follow the country and not the app's language. */
const LANGUAGES_BY_COUNTRY: Record<string, LocalLanguage> = {
  CN: { request: '请带我去这里', nameField: 'nameZh' },
  HK: TRADITIONAL_CHINESE,
  MO: TRADITIONAL_CHINESE,
  TW: TRADITIONAL_CHINESE,
  JP: { request: 'ここまでお願いします', nameField: 'nameJa' },
  KR: { request: '여기로 가 주세요' },
  TH: { request: 'กรุณาพาไปที่นี่' },
  VN: { request: 'Xin đưa tôi đến đây' },
};
const ENGLISH: LocalLanguage = { request: 'Please take me here' };
const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/;

export function buildTaxiText(restaurant: RestaurantResponse, countryCode: string): TaxiText {
  const { request, nameField } = LANGUAGES_BY_COUNTRY[countryCode] ?? ENGLISH;
  const { name, branch, address, area } = restaurant;
  const localName = nameField && !CJK_CHARACTER.test(name) ? restaurant[nameField] : null;
  return {
    request,
    name: getFullName({ name: localName ?? name, branch }),
    address: address ?? area,
  };
}
