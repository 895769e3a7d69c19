import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { SlotStrip, type SlotText } from '../../components/form/SlotStrip';
import { TimeSlotStrip } from '../../components/form/TimeSlotStrip';
import { Text } from '../../components/Text';
import { usePlanTimeFormatter } from '../../hooks/plan/usePlanTimeFormatter';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import { MOMENT_LOCALES } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import type { CityResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { MS_PER_MINUTE, type CityTime } from '../../utils/cityTime';
import { DATE_PATTERNS } from '../../utils/dates';
import {
  findUpcomingInstant,
  listDates,
  listMinutes,
  listQuickChoices,
  toCityTime,
} from './timeChoices';

/** "Now" stays selected for this long, while the user types a note. */
const NOW_TOLERANCE_MS = 10 * MS_PER_MINUTE;

interface TimeFieldProps {
  city: CityResponse;
  /** In epoch milliseconds. */
  startTime: number;
  onChange: (startTime: number) => void;
}

/** Days and times are those of `city`, wherever the phone is. */
export function TimeField({ city, startTime, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const language = useLanguage();
  const now = useCurrentMinute();
  const { formatLong } = usePlanTimeFormatter(city);
  const { timeZone } = city;
  const current = toCityTime(timeZone, now);
  const selected = toCityTime(timeZone, startTime);
  const today = current.date;
  const isNow = startTime <= now && now - startTime <= NOW_TOLERANCE_MS;

  function selectTime(change: Partial<CityTime>): void {
    onChange(findUpcomingInstant(timeZone, { ...selected, ...change }, now));
  }

  function describeDate(date: string): SlotText {
    const day = moment.utc(date).locale(MOMENT_LOCALES[language]);
    return {
      caption: date === today ? t('common:today') : day.format(DATE_PATTERNS[language].weekday),
      title: day.format(DATE_PATTERNS[language].date),
    };
  }

  return (
    <View style={styles.field}>
      <ChipGroup title={t('form.when')}>
        {listQuickChoices(timeZone, now).map(({ name, instant }) => (
          <Chip
            key={name}
            label={t(`form.choices.${name}`)}
            isSelected={name === 'now' ? isNow : instant === startTime}
            onPress={() => onChange(instant)}
          />
        ))}
      </ChipGroup>
      <SlotStrip
        label={t('form.day')}
        values={listDates(today)}
        selectedValue={selected.date}
        describeValue={describeDate}
        onSelect={(date) => selectTime({ date })}
      />
      <TimeSlotStrip
        label={t('form.time')}
        values={listMinutes(selected, current)}
        selectedValue={selected.minute}
        onSelect={(minute) => selectTime({ minute })}
      />
      <Text variant="rowTitle" color="primary" aria-live="polite" style={styles.summary}>
        {formatLong(startTime)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  summary: { marginTop: spacing.xs },
});
