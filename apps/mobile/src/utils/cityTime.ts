/** The clock and the calendar of a city at one instant. */
export interface CityTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** After midnight. */
  minute: number;
}

export const MINUTES_PER_HOUR = 60;
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  } catch {
    return null;
  }
}

/** Returns null if the system's time zone data is older than `timeZone`. */
export function getCityTime(timeZone: string, instant: number): CityTime | null {
  if (!formatsByTimeZone.has(timeZone)) formatsByTimeZone.set(timeZone, createFormat(timeZone));
  const numbers = formatsByTimeZone.get(timeZone)?.format(instant).match(/\d+/g);
  if (!numbers) return null;
  const [month, day, year, hour, minute] = numbers;
  // `hour12: false` can write midnight as 24.
  return {
    date: `${year}-${month}-${day}`,
    minute: (Number(hour) % 24) * MINUTES_PER_HOUR + Number(minute),
  };
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns 0 for Monday and 6 for Sunday. */
export function getWeekday(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns `time` as epoch milliseconds, as if the city were in UTC. */
function toWallClockMs({ date, minute }: CityTime): number {
  return Date.parse(date) + minute * MS_PER_MINUTE;
}

/** In minutes east of UTC. For a `timeZone` that the system does not know, it is the device's. */
export function getUtcOffset(timeZone: string, instant: number): number {
  const time = getCityTime(timeZone, instant);
  if (!time) return 0 - new Date(instant).getTimezoneOffset();
  return toWallClockMs(time) / MS_PER_MINUTE - Math.floor(instant / MS_PER_MINUTE);
}

/**
 * The inverse of `getCityTime`. As in RFC 5545, a time that occurs twice is the first, and one that
 * a daylight saving change skips moves forward by the gap.
 */
export function findInstant(timeZone: string, time: CityTime): number {
  const wallClockMs = toWallClockMs(time);
  const offsets = [-MS_PER_DAY, MS_PER_DAY].map((ms) => getUtcOffset(timeZone, wallClockMs + ms));
  const toInstant = (offset = 0): number => wallClockMs - offset * MS_PER_MINUTE;
  const validOffset = offsets.find(
    (offset) => getUtcOffset(timeZone, toInstant(offset)) === offset,
  );
  return toInstant(validOffset ?? offsets[0]);
}
