import type { UnknownAction } from '@reduxjs/toolkit';

import { createCity } from '../../dev/testing/createCity';
import { cityLocated, cityLookupFailed, citySelected, citySlice } from './citySlice';

const TOKYO = createCity('Tokyo');
const OSAKA = createCity('Osaka');
const KYOTO = createCity('Kyoto');

function reduceCurrentCity(...actions: UnknownAction[]) {
  return actions.reduce(citySlice.reducer, citySlice.getInitialState()).currentCity;
}

test('the first lookup sets the city', () => {
  expect(reduceCurrentCity(cityLocated(TOKYO))).toBe(TOKYO);
});

test('a manual city stays while the device is in the same city', () => {
  expect(reduceCurrentCity(cityLocated(TOKYO), citySelected(OSAKA), cityLocated(TOKYO))).toBe(
    OSAKA,
  );
});

test('a manual city is replaced when the device is in another city', () => {
  expect(reduceCurrentCity(cityLocated(TOKYO), citySelected(OSAKA), cityLocated(KYOTO))).toBe(
    KYOTO,
  );
});

test('a slow first lookup does not replace a manual city', () => {
  expect(reduceCurrentCity(citySelected(OSAKA), cityLocated(TOKYO))).toBe(OSAKA);
});

test('a failed lookup keeps the last city', () => {
  expect(reduceCurrentCity(cityLocated(TOKYO), cityLookupFailed('failed'))).toBe(TOKYO);
});
