import { createCity } from '../../../dev/testing/createCity';
import { i18n } from '../../i18n/i18n';
import { describeCityArea } from './describeCityArea';

const t = i18n.getFixedT('en', 'countries');

test('a region that repeats the name of the city is omitted', () => {
  expect(describeCityArea({ ...createCity('Osaka'), region: 'Ōsaka' }, [], t, 'en')).toBe('Japan');
});

test('the country is named in the language of the app', () => {
  const city = { ...createCity('Seoul'), region: 'Seoul', countryCode: 'KR' };

  expect(describeCityArea(city, [], i18n.getFixedT('ja', 'countries'), 'ja')).toBe('韓国');
});

test('cities with the same name and region differ by position', () => {
  const city = { ...createCity('Jinzhou'), region: 'Liaoning', countryCode: 'CN' };
  const cities = [
    { ...city, id: 'north', lat: 41.108, lng: 121.142 },
    { ...city, id: 'south', lat: 39.1, lng: 121.717 },
  ];
  expect(cities.map((entry) => describeCityArea(entry, cities, t, 'en'))).toEqual([
    'Liaoning · China · 41.11°, 121.14°',
    'Liaoning · China · 39.10°, 121.72°',
  ]);
});

test('the region is named in the language of the app', () => {
  const city = { ...createCity('Yokohama'), region: 'Kanagawa', regionZh: '神奈川县' };

  expect(describeCityArea(city, [], i18n.getFixedT('zh', 'countries'), 'zh')).toBe(
    '神奈川县 · 日本',
  );
});
