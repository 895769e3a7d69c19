/** The times that the plan form offers. Every instant is in epoch milliseconds. */

import {
  addDays,
  findInstant,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  type CityTime,
} from '../../utils/cityTime';
import { MINUTES_PER_DAY } from '../../utils/hours/weeklyHours';
import { toCityMoment } from '../../utils/plans/planTimeFormatter';

export interface TimeChoice {
  name: 'now' | 'lunch' | 'tonight' | 'tomorrowLunch' | 'tomorrowNight';
  instant: number;
}

const LUNCH_MINUTE = 12 * MINUTES_PER_HOUR;
const DINNER_MINUTE = 19 * MINUTES_PER_HOUR;
const SLOT_MINUTES = 15;
const OFFERED_DAY_COUNT = 365;
const MEALS = [
  { name: 'lunch', dayOffset: 0, minute: LUNCH_MINUTE },
  { name: 'tonight', dayOffset: 0, minute: DINNER_MINUTE },
  { name: 'tomorrowLunch', dayOffset: 1, minute: LUNCH_MINUTE },
  { name: 'tomorrowNight', dayOffset: 1, minute: DINNER_MINUTE },
] as const;

/** Unlike `getCityTime`, it falls back on the device's zone. */
export function toCityTime(timeZone: string, instant: number): CityTime {
  const time = toCityMoment(timeZone, instant).locale('en');
  return {
    date: time.format('YYYY-MM-DD'),
    minute: time.hour() * MINUTES_PER_HOUR + time.minute(),
  };
}

/** Returns Now and the next two meals. */
export function listQuickChoices(timeZone: string, now: number): TimeChoice[] {
  const today = toCityTime(timeZone, now).date;
  const meals = MEALS.map(({ name, dayOffset, minute }) => ({
    name,
    instant: findInstant(timeZone, { date: addDays(today, dayOffset), minute }),
  }));
  return [
    { name: 'now', instant: now },
    ...meals.filter(({ instant }) => instant > now).slice(0, 2),
  ];
}

/** Returns today's next meal, or `now` after dinner time. */
export function getDefaultStart(timeZone: string, now: number): number {
  const choices = listQuickChoices(timeZone, now);
  return choices.find(({ name }) => name === 'lunch' || name === 'tonight')?.instant ?? now;
}

export function listDates(today: string): string[] {
  return Array.from({ length: OFFERED_DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset));
}

/** Returns the minutes after midnight that can be chosen on the date of `selected`, and its own. */
export function listMinutes(selected: CityTime, current: CityTime): number[] {
  const slots = Array.from(
    { length: MINUTES_PER_DAY / SLOT_MINUTES },
    (_, index) => index * SLOT_MINUTES,
  );
  const upcoming = slots.filter(
    (minute) => selected.date > current.date || minute > current.minute,
  );
  return [...new Set([...upcoming, selected.minute])].sort((first, second) => first - second);
}

/** Returns the instant of `time`, or the next slot if that has passed. */
export function findUpcomingInstant(timeZone: string, time: CityTime, now: number): number {
  const instant = findInstant(timeZone, time);
  const slotMs = SLOT_MINUTES * MS_PER_MINUTE;
  return instant >= now ? instant : Math.ceil(now / slotMs) * slotMs;
}
