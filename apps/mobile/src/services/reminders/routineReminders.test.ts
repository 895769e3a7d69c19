import { createCity } from '../../../dev/testing/createCity';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { listRoutineReminders } from './routineReminders';

const ROUTINE = {
  id: 'routine-1',
  name: 'Team lunch',
  action: 'roll',
  status: 'active',
  weekdays: [0, 1, 2, 3, 4],
  minuteOfDay: 705,
  skippedDates: [],
  lastRunOn: null,
};

function listTimes(now, overrides) {
  const group = createTestGroup({
    city: { ...createCity('New York'), timeZone: 'America/New_York' },
    routines: [{ ...ROUTINE, ...overrides }],
  });
  return listRoutineReminders(group, 'en', Date.parse(now)).map(({ timestamp }) => timestamp);
}

test.each([
  ['later today', '2027-03-12T16:00Z', {}, '2027-03-12T16:45Z'],
  ['after the spring change', '2027-03-12T17:00Z', {}, '2027-03-15T15:45Z'],
  ['after the autumn change', '2027-11-05T17:00Z', {}, '2027-11-08T16:45Z'],
  ['in the gap', '2027-03-13T17:00Z', { weekdays: [6], minuteOfDay: 150 }, '2027-03-14T07:30Z'],
  [
    'at a repeated time',
    '2027-11-06T17:00Z',
    { weekdays: [6], minuteOfDay: 90 },
    '2027-11-07T05:30Z',
  ],
  [
    'after a skipped date',
    '2027-03-10T12:00Z',
    { skippedDates: ['2027-03-10'] },
    '2027-03-11T16:45Z',
  ],
  [
    "after the last run's date",
    '2027-03-10T12:00Z',
    { lastRunOn: '2027-03-10' },
    '2027-03-11T16:45Z',
  ],
])('the first reminder %s', (_title, now, overrides, expected) => {
  expect(listTimes(now, overrides)[0]).toBe(Date.parse(expected));
});

test.each(['paused', 'idle'])('a routine with the status %s has no reminder', (status) => {
  expect(listTimes('2027-03-10T12:00Z', { status })).toEqual([]);
});
