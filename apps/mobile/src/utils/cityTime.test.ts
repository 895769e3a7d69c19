import * as fc from 'fast-check';

import { findInstant, getCityTime, getUtcOffset, MS_PER_MINUTE } from './cityTime';

const NEW_YORK = 'America/New_York';
const TIME_ZONES = [
  NEW_YORK,
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'America/Santiago',
];

const findIsoInstant = (date: string, minute: number) =>
  new Date(findInstant(NEW_YORK, { date, minute })).toISOString();

test.each([
  ['before', '2027-03-13', '2027-03-14T00:00:00.000Z'],
  ['after', '2027-03-14', '2027-03-14T23:00:00.000Z'],
])('finds 7 PM %s a daylight saving change', (_name, date, expected) => {
  expect(findIsoInstant(date, 19 * 60)).toBe(expected);
});

test('moves a skipped time forward', () => {
  expect(findIsoInstant('2027-03-14', 150)).toBe('2027-03-14T07:30:00.000Z');
});

test('takes the first of a repeated time', () => {
  expect(findIsoInstant('2027-11-07', 90)).toBe('2027-11-07T05:30:00.000Z');
});

test("uses the device's offset for an unknown zone", () => {
  expect(getUtcOffset('Mars/Olympus', 0) + new Date(0).getTimezoneOffset()).toBe(0);
});

test('findInstant inverts getCityTime', () => {
  const [min, max] = ['2026', '2029'].map((year) => Date.parse(year) / MS_PER_MINUTE);
  fc.assert(
    fc.property(fc.constantFrom(...TIME_ZONES), fc.integer({ min, max }), (timeZone, minute) => {
      const time = getCityTime(timeZone, minute * MS_PER_MINUTE)!;
      expect(getCityTime(timeZone, findInstant(timeZone, time))).toEqual(time);
    }),
    { seed: 1, numRuns: 500 },
  );
});
