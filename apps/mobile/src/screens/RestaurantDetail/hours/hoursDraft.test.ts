import * as fc from 'fast-check';

import { serializeHours } from '../../../utils/hours/weeklyHours';
import {
  createDraft,
  findScheduleError,
  moveDay,
  parseShift,
  parseTime,
  serializeDraft,
} from './hoursDraft';

test.each([
  ['11', 660],
  ['930', 570],
  ['17:30', 1050],
  ['１７：３０', 1050],
  ['17時30分', 1050],
  ['5:30 p.m.', 1050],
  ['12am', 0],
  ['12 PM', 720],
  ['26:00', 1560],
  ['17:60', null],
  ['17pm', null],
  ['noon', null],
])('reads the time %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each([
  ['6pm', '2', { start: 1080, end: 1560 }],
  ['18:00', '26:00', { start: 1080, end: 1560 }],
  ['11', '5', 'ambiguousEnd'],
  ['11', '10am', { start: 660, end: 2040 }],
  ['11', '', 'invalidTime'],
])('reads the shift from %s to %s', (start, end, expected) => {
  expect(parseShift({ start, end })).toEqual(expected);
});

test('overlapping shifts are an error', () => {
  const shifts = [
    { start: '14', end: '22' },
    { start: '11', end: '15' },
  ];
  expect(findScheduleError({ days: [0], shifts })).toBe('overlap');
});

test('a closed day alone leaves the other days unknown', () => {
  expect(serializeDraft(moveDay(createDraft(null), 0, 'closed'))).toBe('off;?;=;=;=;=;=');
});

test('an unedited draft gives the same hours', () => {
  const shift = fc
    .tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 1, max: 1440 }))
    .map(([start, length]) => ({ start, end: start + length }));
  const day = fc.option(fc.array(shift, { maxLength: 1 }));
  fc.assert(
    fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), (days) => {
      const hours = serializeHours(days);
      expect(serializeDraft(createDraft(hours))).toBe(hours);
    }),
    { seed: 1, numRuns: 500 },
  );
});
