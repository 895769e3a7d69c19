import { selectSpacedPlaces } from './selectSpacedPlaces';

const SHIBUYA = { lat: 35.658, lng: 139.7016 };
const EBISU = { lat: 35.6465, lng: 139.7068 };
const ASAKUSA = { lat: 35.7155, lng: 139.7978 };

test('a place close to an earlier one is omitted on a city-wide map', () => {
  expect(selectSpacedPlaces([SHIBUYA, EBISU, ASAKUSA])).toEqual([SHIBUYA, ASAKUSA]);
});

test('the spacing shrinks with the extent of the places', () => {
  expect(selectSpacedPlaces([SHIBUYA, EBISU])).toEqual([SHIBUYA, EBISU]);
});

test('a place without a pin is omitted', () => {
  expect(selectSpacedPlaces([{ lat: null, lng: null }, EBISU])).toEqual([EBISU]);
});
