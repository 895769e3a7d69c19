import type { UnknownAction } from '@reduxjs/toolkit';

import { createCity } from '../../dev/testing/createCity';
import { cityLocated, cityLookupFailed, citySelected, citySlice } from './citySlice';
import { signedIn, signedOut } from './sessionSlice';

const TOKYO = createCity('Tokyo');
const OSAKA = createCity('Osaka');
const KYOTO = createCity('Kyoto');
const SELECT_OSAKA = citySelected({ city: OSAKA, userId: 'mei' });

function signIn(userId: string) {
  return signedIn({ userId, accessToken: 'token' });
}

function reduceCurrentCity(...actions: UnknownAction[]) {
  return actions.reduce(citySlice.reducer, citySlice.getInitialState()).currentCity;
}

test('the first lookup sets the city', () => {
  expect(reduceCurrentCity(cityLocated(TOKYO))).toBe(TOKYO);
});

test('a manual city stays while the device is in the same city', () => {
  expect(reduceCurrentCity(cityLocated(TOKYO), SELECT_OSAKA, cityLocated(TOKYO))).toBe(OSAKA);
});

test('a manual city is replaced when the device is in another city', () => {
  expect(reduceCurrentCity(cityLocated(TOKYO), SELECT_OSAKA, cityLocated(KYOTO))).toBe(KYOTO);
});

test('a slow first lookup does not replace a manual city', () => {
  expect(reduceCurrentCity(SELECT_OSAKA, cityLocated(TOKYO))).toBe(OSAKA);
});

test('a failed lookup keeps the last city', () => {
  expect(reduceCurrentCity(cityLocated(TOKYO), cityLookupFailed('failed'))).toBe(TOKYO);
});

test('turning location on replaces a manual city', () => {
  expect(reduceCurrentCity(cityLookupFailed('off'), SELECT_OSAKA, cityLocated(TOKYO))).toBe(TOKYO);
});

test('turning location on again replaces a manual city, also after a failed lookup', () => {
  const actions = [
    cityLocated(TOKYO),
    SELECT_OSAKA,
    cityLookupFailed('off'),
    cityLookupFailed('failed'),
  ];
  expect(reduceCurrentCity(...actions, cityLocated(TOKYO))).toBe(TOKYO);
});

test('a manual city returns when its user signs in again', () => {
  const actions = [SELECT_OSAKA, signedOut('requested'), signIn('kenji'), signedOut('requested')];
  expect(reduceCurrentCity(...actions, signIn('mei'), cityLocated(TOKYO))).toBe(OSAKA);
});

test('the next user does not get the city', () => {
  expect(reduceCurrentCity(SELECT_OSAKA, signedOut('requested'), signIn('kenji'))).toBeNull();
});

test('a located city is not kept after sign-out', () => {
  expect(
    reduceCurrentCity(signIn('mei'), cityLocated(TOKYO), signedOut('expired'), signIn('mei')),
  ).toBeNull();
});

test('a deleted account leaves no city', () => {
  expect(reduceCurrentCity(SELECT_OSAKA, signedOut('accountDeleted'), signIn('mei'))).toBeNull();
});
