import type { RoutineResponse } from '../../services/api/generatedApi';
import { addDays, findInstant, getCityTime, getWeekday } from '../cityTime';
import { getLocalDate } from '../dates';

export type RoutineSchedule = Pick<
  RoutineResponse,
  'weekdays' | 'minuteOfDay' | 'skippedDates' | 'lastRunOn'
>;

export interface Occurrence {
  /** In the group's city. */
  date: string;
  /** In epoch milliseconds. */
  runTime: number;
  isSkipped: boolean;
}

/** Returns the next `count` occurrences after `now`, by the rule of the server's `schedule.py`. */
export function listOccurrences(
  { weekdays, minuteOfDay, skippedDates, lastRunOn }: RoutineSchedule,
  timeZone: string,
  now: number,
  count: number,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  let date = getCityTime(timeZone, now)?.date ?? getLocalDate();
  for (; occurrences.length < count && weekdays.length > 0; date = addDays(date, 1)) {
    if (!weekdays.includes(getWeekday(date)) || date <= (lastRunOn ?? '')) continue;
    const runTime = findInstant(timeZone, { date, minute: minuteOfDay });
    if (runTime > now) occurrences.push({ date, runTime, isSkipped: skippedDates.includes(date) });
  }
  return occurrences;
}
