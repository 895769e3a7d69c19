import { MINUTES_PER_HOUR } from '../cityTime';

/** Minutes after the midnight before `start`, so `end` can exceed one day. */
export interface Shift {
  start: number;
  end: number;
}

/** Empty if closed, and null if unknown. */
export type DayHours = readonly Shift[] | null;

/** Monday to Sunday, then optionally public holidays. */
export type WeeklyHours = readonly DayHours[];

export const MINUTES_PER_DAY = 1440;
export const MAX_SHIFTS_PER_DAY = 4;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const HOLIDAY_INDEX = 7;

function parseMinute(digits: string): number {
  return Number(digits.slice(0, 2)) * MINUTES_PER_HOUR + Number(digits.slice(2));
}

function parseDay(field: string): DayHours {
  if (field === '?') return null;
  if (field === 'off') return [];
  return field
    .split(',')
    .map((shift) => ({ start: parseMinute(shift.slice(0, 4)), end: parseMinute(shift.slice(5)) }));
}

/** Reads the `hours` of a `RestaurantResponse`. */
export function parseHours(hours: string): WeeklyHours {
  let day: DayHours = null;
  return hours.split(';').map((field) => (day = field === '=' ? day : parseDay(field)));
}

function serializeMinute(minute: number): string {
  const digits = Math.floor(minute / MINUTES_PER_HOUR) * 100 + (minute % MINUTES_PER_HOUR);
  return String(digits).padStart(4, '0');
}

export function serializeDay(day: DayHours): string {
  if (day === null) return '?';
  const shifts = day.map(({ start, end }) => `${serializeMinute(start)}-${serializeMinute(end)}`);
  return shifts.join(',') || 'off';
}

/** Returns null if every day is unknown. */
export function serializeHours(days: WeeklyHours): string | null {
  if (days.every((day) => day === null)) return null;
  return days
    .map(serializeDay)
    .map((field, index, fields) => (field === fields[index - 1] ? '=' : field))
    .join(';');
}

export function listClosedWeekdays(days: WeeklyHours): number[] {
  return WEEKDAYS.filter((weekday) => days[weekday]?.length === 0);
}
