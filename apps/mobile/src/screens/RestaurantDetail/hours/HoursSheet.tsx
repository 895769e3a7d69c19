import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { DayChips } from '../../../components/form/DayChips';
import { FormSheet } from '../../../components/form/FormSheet';
import { Separator } from '../../../components/Separator';
import { Text } from '../../../components/Text';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../../hooks/form/useSheetForm';
import { useCityName } from '../../../hooks/group/useCityName';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { HOLIDAY_INDEX } from '../../../utils/hours/weeklyHours';
import { type FactsSheetProps, useUpdateFacts } from '../facts/useUpdateFacts';
import {
  createDraft,
  EMPTY_SHIFT,
  findScheduleError,
  moveDay,
  type ScheduleDraft,
  serializeDraft,
} from './hoursDraft';
import { ShiftFields } from './ShiftFields';

export function HoursSheet(props: FactsSheetProps): ReactElement {
  const { group, restaurant, isVisible, onClose } = props;
  const { t } = useTranslation('facts');
  const styles = useStyles();
  const getCityName = useCityName();
  const updateFacts = useUpdateFacts(props);
  const form = useSheetForm(isVisible, { draft: createDraft(restaurant.hours) });
  const { isDirty, isSubmitted } = form.formState;
  const { field } = useController({ control: form.control, name: 'draft' });
  const draft = field.value;
  const { schedules } = draft;

  const submit = useFormSubmit(form, async () => {
    if (schedules.some(findScheduleError))
      form.setError('root', { message: t('editor.hasErrors') });
    else await updateFacts(isDirty ? { hours: serializeDraft(draft) } : {});
  });

  function setSchedules(newSchedules: ScheduleDraft[]): void {
    field.onChange({ ...draft, schedules: newSchedules });
  }

  function toggleClosedDay(day: number, isClosed: boolean): void {
    // A weekday that opens again gets the first hours. A holiday follows its weekday.
    const openTarget = day === HOLIDAY_INDEX ? null : 0;
    field.onChange(moveDay(draft, day, isClosed ? 'closed' : openTarget));
  }

  function renderSchedule(schedule: ScheduleDraft, index: number): ReactElement {
    const error = isSubmitted && findScheduleError(schedule);
    return (
      <View key={index} style={styles.schedule}>
        <Separator />
        <DayChips
          title={t(index === 0 ? 'editor.openOn' : 'editor.otherHoursOn')}
          days={schedule.days}
          onToggle={(day, isSelected) =>
            field.onChange(moveDay(draft, day, isSelected ? index : null))
          }
        />
        <ShiftFields
          shifts={schedule.shifts}
          showsErrors={isSubmitted}
          onChange={(shifts) =>
            setSchedules(
              schedules.map((other, at) => (at === index ? { ...schedule, shifts } : other)),
            )
          }
        />
        {(error === 'overlap' || error === 'noDays') && (
          <Text role="alert" variant="caption" color="error">
            {t(`editor.errors.${error}`)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('hours.title')}
      message={t('editor.message', { city: getCityName(group.city) })}
      control={form.control}
      onSubmit={submit}
    >
      <DayChips title={t('editor.closedOn')} days={draft.closedDays} onToggle={toggleClosedDay} />
      {schedules.map(renderSchedule)}
      {schedules.length <= HOLIDAY_INDEX && (
        <Button
          label={t('editor.addSchedule')}
          icon={faPlus}
          variant="tinted"
          size="small"
          onPress={() => setSchedules([...schedules, { days: [], shifts: [EMPTY_SHIFT] }])}
        />
      )}
    </FormSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ schedule: { gap: spacing.sm } }));
