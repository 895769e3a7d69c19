import type { Language } from '../../i18n/language';
import { createPlanTimeFormatter, type PlanZone } from './planTimeFormatter';

const TOKYO = { timeZone: 'Asia/Tokyo', cityName: 'Tokyo' };
const NEW_YORK = { timeZone: 'America/New_York', cityName: 'New York' };
/** Monday at noon in Tokyo, and still Sunday in New York. */
const NOW = '2027-01-11T03:00:00Z';

function setDeviceOffset(hours: number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);
}

function formatRelative(
  startsAt: string,
  zone: PlanZone = TOKYO,
  now = NOW,
  language: Language = 'en',
) {
  const formatter = createPlanTimeFormatter(language, zone, Date.parse(now));
  return formatter.formatRelative(startsAt).replace(/\s/g, ' ');
}

beforeEach(() => setDeviceOffset(9));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-01-10T10:30:00Z', 'Yesterday, 7:30 PM'],
  ['2027-01-11T04:00:00Z', 'Today, 1:00 PM'],
  ['2027-01-11T10:30:00Z', 'Tonight, 7:30 PM'],
  ['2027-01-11T15:30:00Z', 'Tomorrow, 12:30 AM'],
  ['2027-01-15T10:30:00Z', 'Fri 7:30 PM'],
  ['2027-01-18T10:30:00Z', 'Mon, Jan 18, 7:30 PM'],
  ['2028-01-03T10:30:00Z', 'Mon, Jan 3, 2028, 7:30 PM'],
])('writes %s as "%s"', (startsAt, expected) => {
  expect(formatRelative(startsAt)).toBe(expected);
});

test.each([
  ['zh', '今晚 19:30'],
  ['ja', '今夜 19:30'],
] as const)('writes tonight in %s', (language, expected) => {
  expect(formatRelative('2027-01-11T10:30:00Z', TOKYO, NOW, language)).toBe(expected);
});

test("gives a traveller the city's day and time, with its name", () => {
  setDeviceOffset(-5);

  expect(formatRelative('2027-01-11T10:30:00Z')).toBe('Tonight, 7:30 PM Tokyo time');
});

test('names a zone without a city by its offset', () => {
  setDeviceOffset(-5);

  expect(formatRelative('2027-01-11T10:30:00Z', { timeZone: 'Asia/Tokyo' })).toBe(
    'Tonight, 7:30 PM GMT+09:00',
  );
});

test('counts the day of a daylight saving change as one day', () => {
  setDeviceOffset(-4);

  expect(formatRelative('2027-03-14T23:00:00Z', NEW_YORK, '2027-03-13T17:00:00Z')).toBe(
    'Tomorrow, 7:00 PM',
  );
});
