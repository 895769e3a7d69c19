import moment from 'moment';
import { useTranslation } from 'react-i18next';

/** A unit is used from this amount on, so that 90 minutes does not read as 2 hours. */
const MIN_UNIT_COUNT = 2;

/** Returns a function that gives "45 s left", "12 min left", "5 h left" or "3 days left". */
export function useTimeLeftFormatter(): (seconds: number) => string {
  const { t } = useTranslation('poll');
  return (seconds) => {
    const duration = moment.duration(seconds, 'seconds');
    const [days, hours, minutes] = [duration.asDays(), duration.asHours(), duration.asMinutes()];
    if (days >= MIN_UNIT_COUNT) return t('daysLeft', { days: Math.round(days) });
    if (hours >= MIN_UNIT_COUNT) return t('hoursLeft', { hours: Math.round(hours) });
    if (minutes >= 1) return t('minutesLeft', { minutes: Math.ceil(minutes) });
    return t('secondsLeft', { seconds });
  };
}
