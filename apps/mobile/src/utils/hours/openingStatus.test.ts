import { createHoursFormatter } from './hoursFormatter';
import { getOpeningState, getOpeningStatus } from './openingStatus';

const TOKYO = { timeZone: 'Asia/Tokyo', holidays: ['2026-02-11'] };
const NEW_YORK = { timeZone: 'America/New_York', holidays: [] };
const SPLIT_SHIFTS = '1130-1400,1800-2600;=;=;=;=;off;?';

function describeHours(hours: string, time: string, language: 'en' | 'ja' = 'en') {
  const status = getOpeningStatus(hours, TOKYO, Date.parse(`${time}+09:00`));
  return createHoursFormatter(language).formatStatus(status)?.replace(/\s/g, ' ');
}

// March 6, 2026 is a Friday.
test.each([
  ['the opening minute', SPLIT_SHIFTS, '2026-03-06T11:30', 'Open until 2 PM'],
  ['the closing minute', SPLIT_SHIFTS, '2026-03-06T14:00', 'Closed until 6 PM'],
  ['a shift past midnight', SPLIT_SHIFTS, '2026-03-07T01:59', 'Open until 2 AM'],
  ['a closed day before an unknown one', SPLIT_SHIFTS, '2026-03-07T12:00', 'Closed'],
  ['an unknown day', SPLIT_SHIFTS, '2026-03-08T12:00', undefined],
  ['24/7', '0000-2400;=;=;=;=;=;=', '2026-03-08T00:00', 'Open 24 hours'],
  [
    'the last hours of a 24-hour run',
    '0000-2400;=;=;=;=;off;=',
    '2026-03-06T20:00',
    'Open until midnight',
  ],
  [
    'shifts that meet at midnight',
    '0000-0200,1800-2400;=;=;=;=;=;=',
    '2026-03-06T20:00',
    'Open until 2 AM',
  ],
  ['an evening', '0930-1700;=;=;=;=;=;=', '2026-03-06T20:00', 'Closed until 9:30 AM tomorrow'],
  ['a weekend', '0900-1700;=;=;=;=;off;=', '2026-03-06T20:00', 'Closed until 9 AM Monday'],
  [
    'a public holiday',
    '0900-1700;=;=;=;=;=;=;off',
    '2026-02-11T12:00',
    'Closed until 9 AM tomorrow',
  ],
  [
    'a holiday without its own hours',
    '0900-1700;=;=;=;=;=;=',
    '2026-02-11T12:00',
    'Open until 5 PM',
  ],
])('describes %s', (_name, hours, time, expected) => {
  expect(describeHours(hours, time)).toBe(expected);
});

test('Japanese uses the 24-hour clock', () => {
  expect(describeHours(SPLIT_SHIFTS, '2026-03-06T12:00', 'ja')).toBe('14:00まで営業');
});

test("the state follows the city's daylight saving time", () => {
  const states = ['2026-03-07T13:30Z', '2026-03-08T13:30Z'].map((time) =>
    getOpeningState('0900-1700;=;=;=;=;=;=', NEW_YORK, Date.parse(time)),
  );
  expect(states).toEqual(['closed', 'open']);
});

test('a place without hours is unknown', () => {
  expect(getOpeningState(undefined, TOKYO, 0)).toBe('unknown');
});

test('a time zone that the system lacks is unknown', () => {
  const city = { timeZone: 'Mars/Olympus', holidays: [] };
  expect(getOpeningState('off;=;=;=;=;=;=', city, 0)).toBe('unknown');
});
