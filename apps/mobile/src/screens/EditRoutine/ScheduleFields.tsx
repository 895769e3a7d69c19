import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionChips } from '../../components/filter/OptionChips';
import { DayChips } from '../../components/form/DayChips';
import { TimeSlotStrip } from '../../components/form/TimeSlotStrip';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { SaveRoutineRequest } from '../../services/api/generatedApi';
import { MINUTES_PER_HOUR } from '../../utils/cityTime';
import { MINUTES_PER_DAY, WEEKDAYS } from '../../utils/hours/weeklyHours';
import { toggleItem } from '../../utils/toggleItem';

const SLOT_MINUTES = 15;
const MINUTES_OF_DAY = Array.from(
  { length: MINUTES_PER_DAY / SLOT_MINUTES },
  (_, index) => index * SLOT_MINUTES,
);
const LEAD_MINUTES = [15, 30, 60, 120];

interface ScheduleFieldsProps {
  values: SaveRoutineRequest;
  onChange(changes: Partial<SaveRoutineRequest>): void;
}

export function ScheduleFields({ values, onChange }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation(['routines', 'poll']);
  const timeTitle = t(`form.time.${values.action}`);

  return (
    <>
      <View>
        <DayChips
          title={t('form.days')}
          options={WEEKDAYS}
          days={values.weekdays}
          onToggle={(day) => onChange({ weekdays: toggleItem(values.weekdays, day).sort() })}
        />
        {values.weekdays.length === 0 && (
          <Text role="alert" variant="caption" color="error">
            {t('form.noDays')}
          </Text>
        )}
      </View>
      <SectionTitle title={timeTitle} />
      <TimeSlotStrip
        label={timeTitle}
        values={MINUTES_OF_DAY}
        selectedValue={values.minuteOfDay}
        onSelect={(minuteOfDay) => onChange({ minuteOfDay })}
      />
      <OptionChips
        title={t('form.lead')}
        options={LEAD_MINUTES}
        selectedOptions={[values.leadMinutes]}
        getLabel={(minutes) =>
          minutes < MINUTES_PER_HOUR
            ? t('poll:create.minutes', { minutes })
            : t('poll:create.hours', { count: minutes / MINUTES_PER_HOUR })
        }
        onToggle={(leadMinutes) => onChange({ leadMinutes })}
      />
    </>
  );
}
