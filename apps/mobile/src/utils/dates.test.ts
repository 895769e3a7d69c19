import { createDateFormatter, listCalendarWeeks, listWeekdayInitials } from './dates';

// Without an offset these are local times, so the tests pass in every time zone.
const NOW = '2026-11-12T00:30:00';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test.each([
  ['en', '6:42 PM'],
  ['zh', '18:42'],
  ['ja', '18:42'],
])('formatTime uses the clock of %s', (language, expected) => {
  expect(createDateFormatter(language).formatTime('2026-11-11T18:42:00')).toBe(expected);
});

test.each([
  ['en', '2026-10-03', 'Oct 3'],
  ['en', '2025-10-03', 'Oct 3, 2025'],
  ['zh', '2026-10-03', '10月3日'],
  ['ja', '2025-10-03', '2025年10月3日'],
])('formatShortDate in %s shows %s as %s', (language, timestamp, expected) => {
  expect(createDateFormatter(language).formatShortDate(timestamp)).toBe(expected);
});

test.each([
  ['en', '2026-11-12T00:00:00', 'Today'],
  ['en', '2026-11-11T23:59:00', 'Yesterday'],
  ['en', '2026-11-10T23:59:00', 'Tue, Nov 10'],
  ['ja', '2026-11-10T23:59:00', '11月10日(火)'],
])('formatDayLabel in %s shows %s as %s', (language, timestamp, expected) => {
  expect(createDateFormatter(language).formatDayLabel(timestamp)).toBe(expected);
});

test.each([
  ['2026-11-12T00:05:00', '12:05 AM'],
  ['2026-11-11T23:59:00', 'Yesterday'],
  ['2026-11-06T12:00:00', 'Fri'],
  ['2026-11-05T12:00:00', 'Nov 5'],
])('formatListTimestamp shows %s as %s', (timestamp, expected) => {
  expect(createDateFormatter('en').formatListTimestamp(timestamp)).toBe(expected);
});

test('formatRelativeTime uses the language of the formatter', () => {
  expect(createDateFormatter('ja').formatRelativeTime('2026-11-12T00:25:00')).toBe('5分前');
});

test('formatRelativeTime shows a timestamp ahead of the device clock as just now', () => {
  expect(createDateFormatter('en').formatRelativeTime('2026-11-12T00:33:00')).toBe('just now');
});

test.each([
  ['en', 'Su', 0],
  ['zh', '一', 6],
  ['ja', '日', 0],
] as const)('a calendar in %s starts its weeks on %s', (language, initial, sundayIndex) => {
  expect(listWeekdayInitials(language)[0]).toBe(initial);
  expect(listCalendarWeeks('2026-11-12', language)[0].indexOf('2026-11-01')).toBe(sundayIndex);
});

test.each([
  ['2024-02-10', 29],
  ['2026-08-31', 31],
  ['2026-03-08', 31],
])('the calendar of %s has %d distinct days', (date, dayCount) => {
  expect(new Set(listCalendarWeeks(date, 'en').flat().filter(Boolean)).size).toBe(dayCount);
});
