import { findUpcomingInstant, getDefaultStart, listMinutes, listQuickChoices } from './timeChoices';

const TOKYO = 'Asia/Tokyo';
const parseTokyoTime = (time: string) => Date.parse(`2027-01-11T${time}+09:00`);

test.each([
  ['09:00', ['now', 'lunch', 'tonight']],
  ['12:00', ['now', 'tonight', 'tomorrowLunch']],
  ['21:00', ['now', 'tomorrowLunch', 'tomorrowNight']],
])('offers the next two meals at %s in the city', (time, expected) => {
  expect(listQuickChoices(TOKYO, parseTokyoTime(time)).map(({ name }) => name)).toEqual(expected);
});

test('keeps tomorrow night at 7 PM across a daylight saving change', () => {
  const choices = listQuickChoices('America/New_York', Date.parse('2027-03-13T21:00-05:00'));

  expect(choices.at(-1)?.instant).toBe(Date.parse('2027-03-14T19:00-04:00'));
});

test.each([
  ['15:00', '19:00'],
  ['20:10', '20:10'],
])('at %s the default is %s', (time, expected) => {
  expect(getDefaultStart(TOKYO, parseTokyoTime(time))).toBe(parseTokyoTime(expected));
});

test("offers today's remaining slots and the selected minute", () => {
  const time = { date: '2027-01-11', minute: 23 * 60 + 20 };

  expect(listMinutes(time, time)).toEqual([1400, 1410, 1425]);
});

test('moves a time that has passed to the next slot', () => {
  const instant = findUpcomingInstant(
    TOKYO,
    { date: '2027-01-11', minute: 12 * 60 },
    parseTokyoTime('15:05'),
  );

  expect(instant).toBe(parseTokyoTime('15:15'));
});
