import moment, { type Moment } from 'moment';

import { i18n } from '../../i18n/i18n';
import { type Language, MOMENT_LOCALES } from '../../i18n/language';
import { getUtcOffset } from '../cityTime';
import { DATE_PATTERNS, type Timestamp } from '../dates';
import { joinDetails, preventLineBreaks } from '../text';

export interface PlanZone {
  timeZone: string;
  /** Without it, the zone is named by its offset. */
  cityName?: string;
}

/** Every text is in the city's zone, and names it if the device's clock differs at that instant. */
export interface PlanTimeFormatter {
  /** Whether the texts for `startsAt` name the zone, as in "7:30 PM Tokyo time". */
  hasZoneName(startsAt: Timestamp): boolean;
  /** "7:30 PM" or "7:30 PM Tokyo time" */
  formatTime(startsAt: Timestamp): string;
  /** "Tonight, 7:30 PM", "Fri 7:30 PM" within a week, and otherwise as `formatAbsolute`. */
  formatRelative(startsAt: Timestamp): string;
  /** "Fri, Jan 15, 7:30 PM" */
  formatAbsolute(startsAt: Timestamp): string;
  /** "Friday, Jan 15 · 7:30 PM" */
  formatLong(startsAt: Timestamp): string;
}

const EVENING_START_HOUR = 17;
const DAYS_PER_WEEK = 7;
const DAY_KEYS = { '-1': 'yesterday', '0': 'today', '1': 'tomorrow' } as const;

/** Returns a moment whose fields are the clock and calendar of `timeZone`. */
export function toCityMoment(timeZone: string, timestamp: Timestamp): Moment {
  const instant = moment(timestamp);
  return instant.utcOffset(getUtcOffset(timeZone, instant.valueOf()));
}

export function createPlanTimeFormatter(
  language: Language,
  { timeZone, cityName }: PlanZone,
  now: number,
): PlanTimeFormatter {
  const t = i18n.getFixedT(language, 'common');
  const patterns = DATE_PATTERNS[language];
  const localize = (timestamp: Timestamp): Moment =>
    toCityMoment(timeZone, timestamp).locale(MOMENT_LOCALES[language]);

  function hasZoneName(startsAt: Timestamp): boolean {
    return localize(startsAt).utcOffset() !== moment(startsAt).utcOffset();
  }

  function formatTime(startsAt: Timestamp): string {
    const start = localize(startsAt);
    const time = preventLineBreaks(start.format('LT'));
    if (!hasZoneName(startsAt)) return time;
    return cityName
      ? t('time.inCity', { time, city: cityName })
      : `${time} ${start.format('[GMT]Z')}`;
  }

  function formatDate(startsAt: Timestamp, pattern: string): string {
    const start = localize(startsAt);
    return start.format(start.year() === localize(now).year() ? pattern : patterns.dayWithYear);
  }

  function formatAbsolute(startsAt: Timestamp): string {
    return t('time.onDay', { day: formatDate(startsAt, patterns.day), time: formatTime(startsAt) });
  }

  function formatRelative(startsAt: Timestamp): string {
    const start = localize(startsAt);
    const toUtcDate = (day: Moment): Moment => moment.utc(day.toArray().slice(0, 3));
    const dayCount = toUtcDate(start).diff(toUtcDate(localize(now)), 'days');
    const time = formatTime(startsAt);
    if (Math.abs(dayCount) <= 1) {
      const isTonight = dayCount === 0 && start.hour() >= EVENING_START_HOUR;
      const day = t(isTonight ? 'tonight' : DAY_KEYS[String(dayCount) as keyof typeof DAY_KEYS]);
      return t('time.onDay', { day, time });
    }
    const isThisWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
    return isThisWeek ? `${start.format(patterns.weekday)} ${time}` : formatAbsolute(startsAt);
  }

  function formatLong(startsAt: Timestamp): string {
    return joinDetails([formatDate(startsAt, patterns.longDay), formatTime(startsAt)]);
  }

  return { hasZoneName, formatTime, formatRelative, formatAbsolute, formatLong };
}
