import moment from 'moment';

import { i18n } from '../../i18n/i18n';
import { type Language, MOMENT_LOCALES } from '../../i18n/language';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../cityTime';
import { preventLineBreaks } from '../text';
import type { OpeningStatus } from './openingStatus';
import { type DayHours, HOLIDAY_INDEX, MINUTES_PER_DAY, type Shift } from './weeklyHours';

export interface HoursFormatter {
  /** "11 PM" or "23:00", for minutes after a midnight. */
  formatMinute(minute: number): string;
  /** "Mo" or "Holidays", for an index of `WeeklyHours`. */
  formatShortDay(index: number): string;
  /** "Monday" or "Public holidays" */
  formatLongDay(index: number): string;
  /** "6 PM – 2 AM" */
  formatShift(shift: Shift): string;
  /** One line for each shift, or "Closed" or "Unknown". */
  formatDayHours(day: DayHours): string;
  /** "Open until 11 PM" or "Closed until 5 PM". Null if the state is unknown. */
  formatStatus(status: OpeningStatus): string | null;
  /** "closed Mondays". Null without closed days. */
  formatClosedDays(weekdays: readonly number[]): string | null;
}

/** Moment lists the names from Sunday. */
function getWeekdayName(names: string[], weekday: number): string {
  return names[(weekday + 1) % 7] ?? '';
}

export function createHoursFormatter(language: Language): HoursFormatter {
  const t = i18n.getFixedT(language, 'facts');
  const locale = moment.localeData(MOMENT_LOCALES[language]);

  function formatMinute(minute: number): string {
    const englishPattern = minute % MINUTES_PER_HOUR === 0 ? 'h A' : 'h:mm A';
    const time = moment.utc(minute * MS_PER_MINUTE).locale('en');
    return preventLineBreaks(time.format(language === 'en' ? englishPattern : 'H:mm'));
  }

  function formatEnd(minute: number): string {
    return minute === MINUTES_PER_DAY ? t('hours.midnight') : formatMinute(minute);
  }

  function formatShortDay(index: number): string {
    if (index === HOLIDAY_INDEX) return t('hours.holidaysShort');
    return getWeekdayName(locale.weekdaysMin(), index);
  }

  function formatLongDay(index: number): string {
    if (index === HOLIDAY_INDEX) return t('hours.holidays');
    return getWeekdayName(locale.weekdays(), index);
  }

  function formatShift({ start, end }: Shift): string {
    if (start === 0 && end === MINUTES_PER_DAY) return t('hours.allDay');
    const times = { start: formatMinute(start), end: formatEnd(end) };
    return t(end > MINUTES_PER_DAY ? 'hours.overnightShift' : 'hours.shift', times);
  }

  function formatDayHours(day: DayHours): string {
    return day ? day.map(formatShift).join('\n') || t('hours.closed') : t('hours.unknown');
  }

  function formatStatus(status: OpeningStatus): string | null {
    if (status.state === 'unknown') return null;
    if (status.state === 'open') {
      const { closesAt } = status;
      return closesAt === null
        ? t('hours.allDay')
        : t('hours.openUntil', { time: formatEnd(closesAt) });
    }
    const { opensAt, weekday } = status;
    if (opensAt === null) return t('hours.closedNow');
    const time = formatMinute(opensAt);
    const dayOffset = Math.floor(opensAt / MINUTES_PER_DAY);
    if (dayOffset === 0) return t('hours.closedUntil', { time });
    const day = dayOffset === 1 ? t('hours.tomorrow') : formatLongDay((weekday + dayOffset) % 7);
    return t('hours.closedUntilDay', { day, time });
  }

  function formatClosedDays(weekdays: readonly number[]): string | null {
    const [first, second] = weekdays;
    if (first === undefined) return null;
    if (second === undefined) return t('hours.closedOnDay', { day: formatLongDay(first) });
    const names = weekdays.map((weekday) => getWeekdayName(locale.weekdaysShort(), weekday));
    return t('hours.closedOnDays', { days: names.join(t('listSeparator')) });
  }

  return {
    formatMinute,
    formatShortDay,
    formatLongDay,
    formatShift,
    formatDayHours,
    formatStatus,
    formatClosedDays,
  };
}
