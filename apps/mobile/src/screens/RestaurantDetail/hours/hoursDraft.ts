import { MINUTES_PER_HOUR } from '../../../utils/cityTime';
import {
  type DayHours,
  HOLIDAY_INDEX,
  MINUTES_PER_DAY,
  parseHours,
  serializeDay,
  serializeHours,
  type Shift,
  WEEKDAYS,
} from '../../../utils/hours/weeklyHours';

/** As typed. */
export interface ShiftDraft {
  start: string;
  end: string;
}

/** Days that have the same shifts. Without a typed shift, their hours are unknown. */
export interface ScheduleDraft {
  days: number[];
  shifts: ShiftDraft[];
}

/** A day is in at most one list. */
export interface HoursDraft {
  closedDays: number[];
  schedules: ScheduleDraft[];
}

export type ScheduleError = 'invalidTime' | 'ambiguousEnd' | 'overlap' | 'noDays';

export const EMPTY_SHIFT: ShiftDraft = { start: '', end: '' };
export const ALL_DAY_SHIFT: ShiftDraft = { start: '0:00', end: '24:00' };

const NOON = 12 * MINUTES_PER_HOUR;
/** Signs in Japan write 5 in the morning as 29:00. */
const MAX_HOUR = 30;
const TIME = /^(\d{1,2})[:.h時时点]?(\d\d)?分?(?:([ap])\.?(?:m\.?)?)?$/;
const BARE_TIME = /^([1-9]|1[01])([:.]\d\d)?$/;

/** Returns the minutes after midnight for "11", "1130", "17:30" or "5:30 pm", or null. */
export function parseTime(text: string): number | null {
  const match = TIME.exec(text.normalize('NFKC').replace(/\s/g, '').toLowerCase());
  if (!match) return null;
  const [hour, minute, meridiem] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute >= MINUTES_PER_HOUR || hour > (meridiem ? 12 : MAX_HOUR)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return hourOfDay * MINUTES_PER_HOUR + minute;
}

function formatTime(minute: number): string {
  const minuteOfDay = minute > MINUTES_PER_DAY ? minute - MINUTES_PER_DAY : minute;
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function formatEnd({ start, end }: Shift): string {
  const text = formatTime(end);
  return parseShift({ start: formatTime(start), end: text }) === 'ambiguousEnd'
    ? `${text} AM`
    : text;
}

/** An end that is not after the start is on the next day. */
export function parseShift(draft: ShiftDraft): Shift | ScheduleError {
  const [start, typedEnd] = [parseTime(draft.start), parseTime(draft.end)];
  if (start === null || typedEnd === null || start >= MINUTES_PER_DAY) return 'invalidTime';
  const end = typedEnd > start ? typedEnd : typedEnd + MINUTES_PER_DAY;
  if (end - start > MINUTES_PER_DAY) return 'invalidTime';
  // "11 to 5" can end in the afternoon or on the next morning. "18 to 2" cannot.
  const isAmbiguous =
    typedEnd <= start &&
    typedEnd + NOON > start &&
    BARE_TIME.test(draft.end.normalize('NFKC').trim());
  return isAmbiguous ? 'ambiguousEnd' : { start, end };
}

export function isEmptyShift({ start, end }: ShiftDraft): boolean {
  return (start + end).trim() === '';
}

function parseSchedule({ days, shifts: drafts }: ScheduleDraft): DayHours | ScheduleError {
  const shifts: Shift[] = [];
  for (const draft of drafts.filter((item) => !isEmptyShift(item))) {
    const shift = parseShift(draft);
    if (typeof shift === 'string') return shift;
    shifts.push(shift);
  }
  if (shifts.length === 0) return null;
  if (days.length === 0) return 'noDays';
  shifts.sort((first, second) => first.start - second.start);
  const hasOverlap = shifts.some(({ start }, index) => start < (shifts[index - 1]?.end ?? 0));
  return hasOverlap ? 'overlap' : shifts;
}

export function findScheduleError(schedule: ScheduleDraft): ScheduleError | null {
  const result = parseSchedule(schedule);
  return typeof result === 'string' ? result : null;
}

export function createDraft(hours: string | null | undefined): HoursDraft {
  const closedDays: number[] = [];
  const schedules = new Map<string, ScheduleDraft>();
  (hours ? parseHours(hours) : []).forEach((day, index) => {
    if (day?.length === 0) closedDays.push(index);
    if (!day?.length) return;
    const shifts = day.map((shift) => ({ start: formatTime(shift.start), end: formatEnd(shift) }));
    const days = schedules.get(serializeDay(day))?.days ?? [];
    schedules.set(serializeDay(day), { days: [...days, index], shifts });
  });
  const openDays = WEEKDAYS.filter((day) => !closedDays.includes(day));
  return {
    closedDays,
    schedules: schedules.size
      ? [...schedules.values()]
      : [{ days: openDays, shifts: [EMPTY_SHIFT] }],
  };
}

/** Returns the `hours` of a draft that has no error. */
export function serializeDraft({ closedDays, schedules }: HoursDraft): string | null {
  function getDayHours(day: number): DayHours {
    if (closedDays.includes(day)) return [];
    const schedule = schedules.find(({ days }) => days.includes(day));
    const result = schedule ? parseSchedule(schedule) : null;
    return typeof result === 'string' ? null : result;
  }
  const holiday = getDayHours(HOLIDAY_INDEX);
  return serializeHours([...WEEKDAYS.map(getDayHours), ...(holiday ? [holiday] : [])]);
}

/** Moves `day` to the schedule at an index, to the closed days, or out of every list. */
export function moveDay(
  draft: HoursDraft,
  day: number,
  target: number | 'closed' | null,
): HoursDraft {
  const updateDays = (days: number[], isTarget: boolean): number[] =>
    [...days.filter((other) => other !== day), ...(isTarget ? [day] : [])].sort();
  return {
    closedDays: updateDays(draft.closedDays, target === 'closed'),
    schedules: draft.schedules.map((schedule, index) => ({
      ...schedule,
      days: updateDays(schedule.days, target === index),
    })),
  };
}
