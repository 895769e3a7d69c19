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
