import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ClosedWarning } from '../../components/plan/ClosedWarning';
import { QueryState } from '../../components/QueryState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useTextRules } from '../../hooks/form/useTextRules';
import type { GroupResponse, PlanResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { PlaceField } from './PlaceField';
import { TimeField } from './TimeField';

const NOTE_LIMITS = LIMITS.CreatePlanRequest.note;

export interface PlanValues {
  restaurantId: string | null;
  /** In epoch milliseconds. */
  startTime: number;
  note: string;
}

interface PlanFormProps {
  group: GroupResponse;
  /** The plan that is being edited. */
  plan?: PlanResponse;
  initialValues: PlanValues;
  /** Resolves to the function that leaves the screen. */
  savePlan: (values: PlanValues) => Promise<() => void>;
}

export function PlanForm({ group, plan, initialValues, savePlan }: PlanFormProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const createRules = useTextRules();
  const listQuery = useListRestaurantsQuery({ groupId: group.id });
  const form = useForm({ defaultValues: initialValues });
  const { control } = form;
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const { field: restaurantId } = useController({ control, name: 'restaurantId' });
  const { field: startTime } = useController({ control, name: 'startTime' });
  const leaveScreen = useDiscardGuard(isDirty);
  const submit = useFormSubmit(form, async (values) => leaveScreen(await savePlan(values)));

  const saved = listQuery.currentData?.find(({ id }) => id === restaurantId.value);
  const isMove = plan && (dirtyFields.startTime || (dirtyFields.restaurantId && plan.restaurant));
  const createLabel = t(restaurantId.value ? 'form.create' : 'form.createWithPoll');
  const editLabel = t(isMove ? 'form.move' : 'common:save');

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader
            title={t(plan ? 'form.editTitle' : 'form.createTitle')}
            onClose={navigation.goBack}
          />
          <OfflineBanner />
        </>
      }
      footer={
        listQuery.currentData && (
          <>
            <FormError control={control} />
            <Button
              label={plan ? editLabel : createLabel}
              isLoading={isSubmitting}
              onPress={submit}
            />
          </>
        )
      }
    >
      <QueryState query={listQuery}>
        {(restaurants) => (
          <>
            <PlaceField
              groupId={group.id}
              restaurants={restaurants}
              restaurant={saved ?? plan?.restaurant ?? null}
              canStartPoll={!plan?.restaurant}
              onChange={restaurantId.onChange}
            />
            <TimeField
              city={group.city}
              startTime={startTime.value}
              onChange={startTime.onChange}
            />
            <ClosedWarning restaurant={saved} city={group.city} startTime={startTime.value} />
            <FormTextField
              control={control}
              name="note"
              rules={createRules(NOTE_LIMITS)}
              label={t('form.note')}
              hint={t('form.noteHint')}
              placeholder={t('form.notePlaceholder')}
              characterLimit={NOTE_LIMITS.maxLength}
              multiline
            />
            {isMove && <InlineAlert tone="info" message={t('form.moveHint')} />}
          </>
        )}
      </QueryState>
    </FormScreen>
  );
}
