import moment, { type Moment } from 'moment';

import { i18n } from '../i18n/i18n';
import { type Language, MOMENT_LOCALES } from '../i18n/language';

/** An ISO 8601 string, epoch milliseconds or a Date. It is shown in the device's time zone. */
export type Timestamp = string | number | Date;

export interface DateFormatter {
  /** "6:42 PM" */
  formatTime(timestamp: Timestamp): string;
  /** "Oct 3", with the year if it is not the current one. */
  formatShortDate(timestamp: Timestamp): string;
  /** "Today", "Yesterday" or "Tue, Oct 3" */
  formatDayLabel(timestamp: Timestamp): string;
  /** "October 2026" */
  formatMonth(timestamp: Timestamp): string;
  /** The time today, then "Yesterday", the weekday within a week, then the short date. */
  formatListTimestamp(timestamp: Timestamp): string;
  /** "5 minutes ago". For past events: a future `timestamp` is clock skew and reads "just now". */
  formatRelativeTime(timestamp: Timestamp): string;
}

type PatternName = 'date' | 'day' | 'longDay' | 'dayWithYear' | 'weekday' | 'month';

export const DATE_PATTERNS: Record<Language, Record<PatternName, string>> = {
  en: {
    date: 'MMM D',
    day: 'ddd, MMM D',
    longDay: 'dddd, MMM D',
    dayWithYear: 'ddd, ll',
    weekday: 'ddd',
    month: 'MMMM YYYY',
  },
  zh: {
    date: 'M月D日',
    day: 'M月D日 ddd',
    longDay: 'M月D日 dddd',
    dayWithYear: 'll ddd',
    weekday: 'ddd',
    month: 'YYYY年M月',
  },
  ja: {
    date: 'M月D日',
    day: 'M月D日(ddd)',
    longDay: 'M月D日(ddd)',
    dayWithYear: 'll(ddd)',
    weekday: 'dddd',
    month: 'YYYY年M月',
  },
};

const DAYS_PER_WEEK = 7;
const CALENDAR_WEEK_COUNT = 6;

/** Returns the device's calendar date at `timestamp`, as `YYYY-MM-DD`. */
export function formatLocalDate(timestamp: Timestamp): string {
  return moment(timestamp).format(moment.HTML5_FMT.DATE);
}

/** Returns the device's calendar date `daysAgo` days ago, as `YYYY-MM-DD`. */
export function getLocalDate(daysAgo = 0): string {
  return formatLocalDate(moment().subtract(daysAgo, 'days').toISOString());
}

/**
 * Returns the dates of the month of `date` in rows that start on the language's first weekday, with
 * null for other months' days. Every month has six rows, so a calendar keeps its height.
 */
export function listCalendarWeeks(date: string, language: Language): (string | null)[][] {
  const start = moment(date).locale(MOMENT_LOCALES[language]).startOf('month').startOf('week');
  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = start.clone().add({ weeks: weekIndex, days: dayIndex });
      return day.isSame(date, 'month') ? formatLocalDate(day.valueOf()) : null;
    }),
  );
}

/** Returns the column headings for `listCalendarWeeks`. */
export function listWeekdayInitials(language: Language): string[] {
  const day = moment().locale(MOMENT_LOCALES[language]);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => day.weekday(index).format('dd'));
}

/** `today` is the date from which labels such as "Yesterday" count. */
export function createDateFormatter(language: Language, today = getLocalDate()): DateFormatter {
  const t = i18n.getFixedT(language, 'common');
  const patterns = DATE_PATTERNS[language];

  function countDaysSince(timestamp: Timestamp): number {
    return moment(today).diff(moment(timestamp).startOf('day'), 'days');
  }

  function isInCurrentYear(timestamp: Timestamp): boolean {
    return moment(today).isSame(timestamp, 'year');
  }

  function localizeTimestamp(timestamp: Timestamp): Moment {
    return moment(timestamp).locale(MOMENT_LOCALES[language]);
  }

  function formatTime(timestamp: Timestamp): string {
    return localizeTimestamp(timestamp).format('LT');
  }

  function formatShortDate(timestamp: Timestamp): string {
    return localizeTimestamp(timestamp).format(isInCurrentYear(timestamp) ? patterns.date : 'll');
  }

  function formatDayLabel(timestamp: Timestamp): string {
    const dayCount = countDaysSince(timestamp);
    if (dayCount === 0) return t('today');
    if (dayCount === 1) return t('yesterday');
    const pattern = isInCurrentYear(timestamp) ? patterns.day : patterns.dayWithYear;
    return localizeTimestamp(timestamp).format(pattern);
  }

  function formatMonth(timestamp: Timestamp): string {
    return localizeTimestamp(timestamp).format(patterns.month);
  }

  function formatListTimestamp(timestamp: Timestamp): string {
    const dayCount = countDaysSince(timestamp);
    if (dayCount <= 0) return formatTime(timestamp);
    if (dayCount === 1) return t('yesterday');
    if (dayCount < DAYS_PER_WEEK) return localizeTimestamp(timestamp).format(patterns.weekday);
    return formatShortDate(timestamp);
  }

  function formatRelativeTime(timestamp: Timestamp): string {
    const isRecent = moment().diff(timestamp, 'minutes') < 1;
    return isRecent ? t('justNow') : localizeTimestamp(timestamp).fromNow();
  }

  return {
    formatTime,
    formatShortDate,
    formatDayLabel,
    formatMonth,
    formatListTimestamp,
    formatRelativeTime,
  };
}
