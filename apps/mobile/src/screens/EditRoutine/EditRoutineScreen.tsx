import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { GroupLoader } from '../../components/group/GroupLoader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useConfirm } from '../../components/overlay/DialogProvider';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useTextRules } from '../../hooks/form/useTextRules';
import { usePlanTimeFormatter } from '../../hooks/plan/usePlanTimeFormatter';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import type { RootScreenProps } from '../../navigation/types';
import type { GroupResponse, SaveRoutineRequest } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useDeleteRoutineMutation, useSaveRoutineMutation } from '../../services/api/routinesApi';
import { waitForSync } from '../../services/feed/syncGroup';
import { useAppDispatch } from '../../store/hooks';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/cityTime';
import { pickChangedValues } from '../../utils/pickChangedValues';
import { listOccurrences } from '../../utils/routines/occurrences';
import { FilterField } from './FilterField';
import { ScheduleFields } from './ScheduleFields';

const NAME_LIMITS = LIMITS.SaveRoutineRequest.name;
const WEEKDAY_LUNCH: Omit<SaveRoutineRequest, 'name'> = {
  action: 'roll',
  filterId: null,
  weekdays: [0, 1, 2, 3, 4],
  minuteOfDay: 11 * MINUTES_PER_HOUR + 45,
  leadMinutes: 15,
};

export function EditRoutineScreen({ route }: RootScreenProps<'EditRoutine'>): ReactElement {
  const { groupId, routineId } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {(group) => <RoutineForm group={group} editedId={routineId} />}
    </GroupLoader>
  );
}

function RoutineForm({
  group,
  editedId,
}: {
  group: GroupResponse;
  editedId?: string;
}): ReactElement {
  const { t } = useTranslation(['routines', 'common', 'errors']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const createRules = useTextRules();
  const showErrorToast = useErrorToast();
  const { formatRelative, formatTime } = usePlanTimeFormatter(group.city);
  const now = useCurrentMinute();
  const [saveRoutine] = useSaveRoutineMutation();
  const [deleteRoutine, deletion] = useDeleteRoutineMutation();
  // A retry after a lost response has the same id, and so creates no second routine.
  const [routineId] = useState(() => editedId ?? createUuid());
  const routine = group.routines.find(({ id }) => id === editedId);
  const form = useForm<SaveRoutineRequest>({
    defaultValues: routine ?? { ...WEEKDAY_LUNCH, name: t('form.defaultName') },
  });
  const values = useWatch({ control: form.control }) as SaveRoutineRequest;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const ids = { groupId: group.id, routineId };

  const { skippedDates = [], lastRunOn = null } = routine ?? {};
  const schedule = { ...values, skippedDates, lastRunOn };
  const nextRun = listOccurrences(schedule, group.city.timeZone, now, skippedDates.length + 1).find(
    ({ isSkipped }) => !isSkipped,
  );
  const mealTime = nextRun && nextRun.runTime + values.leadMinutes * MS_PER_MINUTE;

  function updateValues(changes: Partial<SaveRoutineRequest>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof SaveRoutineRequest, value, { shouldDirty: true });
    }
  }

  async function closeAfterSync(): Promise<void> {
    await dispatch(waitForSync(group.id));
    leaveScreen(navigation.goBack);
  }

  const submit = useFormSubmit(form, async (submittedValues) => {
    // The request would create the deleted routine again.
    if (editedId && !routine) {
      form.setError('root', { message: t('errors:codes.routine_not_found') });
      return;
    }
    const saveRoutineRequest = routine
      ? { ...routine, ...pickChangedValues(submittedValues, form.formState.defaultValues) }
      : submittedValues;
    await saveRoutine({ ...ids, saveRoutineRequest }).unwrap();
    await closeAfterSync();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { name: routine?.name }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRoutine(ids).unwrap().then(closeAfterSync, showErrorToast);
  }

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader title={t(editedId ? 'edit' : 'add')} onClose={navigation.goBack} />
          <OfflineBanner />
        </>
      }
      footer={
        <>
          <FormError control={form.control} />
          {nextRun && mealTime && (routine?.status ?? 'active') === 'active' && (
            <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
              {t('form.nextRun', {
                runTime: formatRelative(nextRun.runTime),
                mealTime: formatTime(mealTime),
              })}
            </Text>
          )}
          <Button
            label={t('common:save')}
            isDisabled={values.weekdays.length === 0}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={createRules(NAME_LIMITS)}
        label={t('form.name')}
        characterLimit={NAME_LIMITS.maxLength}
        enterKeyHint="done"
      />
      <SegmentedControl
        options={[
          { value: 'roll', label: t('form.action.roll'), icon: faDice },
          { value: 'poll', label: t('form.action.poll'), icon: faSquarePollHorizontal },
        ]}
        value={values.action}
        onChange={(action) => updateValues({ action })}
      />
      <ScheduleFields values={values} onChange={updateValues} />
      <FilterField
        group={group}
        filterId={values.filterId}
        mealTime={mealTime}
        onChange={(filterId) => updateValues({ filterId })}
      />
      {routine && (
        <Button
          label={t('delete.action')}
          variant="destructiveText"
          isLoading={deletion.isLoading}
          onPress={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}
