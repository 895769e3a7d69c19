import type { CityResponse } from '../../services/api/generatedApi';
import { addDays, getCityTime, getWeekday } from '../cityTime';
import {
  HOLIDAY_INDEX,
  MINUTES_PER_DAY,
  parseHours,
  type Shift,
  type WeeklyHours,
} from './weeklyHours';

export type OpeningState = 'open' | 'closed' | 'unknown';

/** Times are minutes after the start of the city's current day, which is `weekday`. */
export type OpeningStatus =
  | { state: 'unknown' }
  /** `closesAt` is null if the place stays open for at least 24 hours. */
  | { state: 'open'; closesAt: number | null }
  /** `opensAt` is null if an unknown day comes first. */
  | { state: 'closed'; opensAt: number | null; weekday: number };

export type HoursCity = Pick<CityResponse, 'timeZone' | 'holidays'>;

interface CalendarDay {
  offset: number;
  weekday: number;
  isHoliday: boolean;
}

interface Calendar {
  minute: number;
  weekday: number;
  /** From yesterday, whose shift can still run, to the same weekday next week. */
  days: CalendarDay[];
}

const UNKNOWN: OpeningStatus = { state: 'unknown' };
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

// A list asks about one city and one instant for every row, and `Intl` is slow on Hermes.
const latestCalendars = new WeakMap<HoursCity, { instant: number; calendar: Calendar | null }>();

function buildCalendar({ timeZone, holidays }: HoursCity, instant: number): Calendar | null {
  const time = getCityTime(timeZone, instant);
  if (!time) return null;
  const days = DAY_OFFSETS.map((offset) => {
    const date = addDays(time.date, offset);
    return { offset, weekday: getWeekday(date), isHoliday: holidays.includes(date) };
  });
  return { minute: time.minute, weekday: getWeekday(time.date), days };
}

function getCalendar(city: HoursCity, instant: number): Calendar | null {
  const latest = latestCalendars.get(city);
  if (latest?.instant === instant) return latest.calendar;
  const calendar = buildCalendar(city, instant);
  latestCalendars.set(city, { instant, calendar });
  return calendar;
}

function getDayIndex(week: WeeklyHours, { weekday, isHoliday }: CalendarDay): number {
  return isHoliday && week.length > HOLIDAY_INDEX ? HOLIDAY_INDEX : weekday;
}

/** Returns the index of the entry of `week` that applies in `city` at `instant`, or -1. */
export function findTodayIndex(week: WeeklyHours, city: HoursCity, instant: number): number {
  const today = getCalendar(city, instant)?.days.find(({ offset }) => offset === 0);
  return today ? getDayIndex(week, today) : -1;
}

/** Returns the open intervals up to the first unknown day. Adjoining shifts become one. */
function listIntervals(
  hours: string,
  calendar: Calendar,
): { intervals: Shift[]; isKnown: boolean } {
  const week = parseHours(hours);
  const intervals: Shift[] = [];
  for (const day of calendar.days) {
    const { offset } = day;
    const shifts = week[getDayIndex(week, day)];
    if (!shifts && offset >= 0) return { intervals, isKnown: offset > 0 };
    for (const shift of shifts ?? []) {
      const start = offset * MINUTES_PER_DAY + shift.start;
      const end = offset * MINUTES_PER_DAY + shift.end;
      const previous = intervals[intervals.length - 1];
      if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
      else intervals.push({ start, end });
    }
  }
  return { intervals, isKnown: true };
}

/** Evaluates a restaurant's `hours` in the time zone of `city`, at epoch milliseconds `instant`. */
export function getOpeningStatus(
  hours: string | null | undefined,
  city: HoursCity,
  instant: number,
): OpeningStatus {
  const calendar = hours ? getCalendar(city, instant) : null;
  if (!hours || !calendar) return UNKNOWN;
  const { minute, weekday } = calendar;
  const { intervals, isKnown } = listIntervals(hours, calendar);
  const next = intervals.find(({ end }) => end > minute);
  if (next && next.start <= minute) {
    return { state: 'open', closesAt: next.end - minute < MINUTES_PER_DAY ? next.end : null };
  }
  return isKnown ? { state: 'closed', opensAt: next?.start ?? null, weekday } : UNKNOWN;
}

/** A filter must exclude only `closed`. The server's `get_opening_state` agrees with this. */
export function getOpeningState(
  hours: string | null | undefined,
  city: HoursCity,
  instant: number,
): OpeningState {
  return getOpeningStatus(hours, city, instant).state;
}
