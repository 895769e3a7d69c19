import { createCity } from '../../../dev/testing/createCity';
import { describeCityArea } from './describeCityArea';

test('a region that repeats the name of the city is omitted', () => {
  expect(describeCityArea({ ...createCity('Osaka'), region: 'Ōsaka' }, [])).toBe('JP');
});

test('cities with the same name and region differ by position', () => {
  const city = { ...createCity('Jinzhou'), region: 'Liaoning', countryCode: 'CN' };
  const cities = [
    { ...city, id: 'north', lat: 41.108, lng: 121.142 },
    { ...city, id: 'south', lat: 39.1, lng: 121.717 },
  ];
  expect(cities.map((entry) => describeCityArea(entry, cities))).toEqual([
    'Liaoning · CN · 41.11°, 121.14°',
    'Liaoning · CN · 39.10°, 121.72°',
  ]);
});
