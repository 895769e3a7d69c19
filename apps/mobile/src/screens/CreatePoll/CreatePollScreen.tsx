import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useTextRules } from '../../hooks/form/useTextRules';
import { useGroup } from '../../hooks/group/useGroup';
import type { RootScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/generatedLimits';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { DeadlineField, findDurationBefore } from './DeadlineField';
import { OptionsField } from './OptionsField';
import { useOptionDraw } from './useOptionDraw';
import { useStartPoll } from './useStartPoll';

const DEFAULT_DURATION_MINUTES = 60;
const RANDOM_POLL_DURATION_MINUTES = 5;
const POLL_LIMITS = LIMITS.CreatePollRequest;

export function CreatePollScreen({
  navigation,
  route,
}: RootScreenProps<'CreatePoll'>): ReactElement {
  const { groupId, planId, isRandom = false } = route.params;
  const { t } = useTranslation(['poll', 'restaurants']);
  const createRules = useTextRules();
  const listQuery = useListRestaurantsQuery({ groupId });
  const plan = useGroup(groupId)?.plans.find(({ id }) => id === planId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [durationMinutes, setDurationMinutes] = useState(() => {
    if (plan) return findDurationBefore(plan.startsAt);
    return isRandom ? RANDOM_POLL_DURATION_MINUTES : DEFAULT_DURATION_MINUTES;
  });
  const [hasChosenOptions, setHasChosenOptions] = useState(false);
  const draw = useOptionDraw(groupId, plan, setSelectedIds);
  const form = useForm({ defaultValues: { title: '' } });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;

  const restaurants = listQuery.currentData ?? [];
  // Another member can remove a selected restaurant while the form is open.
  const restaurantIds = selectedIds.filter((id) => restaurants.some((row) => row.id === id));
  const hasEnoughOptions = restaurantIds.length >= POLL_LIMITS.restaurantIds.minItems;
  const hasEnoughRestaurants = restaurants.length >= POLL_LIMITS.restaurantIds.minItems;
  const leaveScreen = useDiscardGuard(
    isDirty || (restaurantIds.length > 0 && (hasChosenOptions || !isRandom)),
  );
  const startPoll = useStartPoll(groupId, () =>
    leaveScreen(() =>
      planId ? navigation.goBack() : navigation.popTo('Group', { groupId, tab: 'chat' }),
    ),
  );

  const drawInitialOptions = useEffectEvent(() => draw.drawOptions());
  useEffect(() => {
    if (isRandom && hasEnoughRestaurants) void drawInitialOptions();
  }, [hasEnoughRestaurants, isRandom]);

  const submit = useFormSubmit(form, async ({ title }) => {
    if (hasEnoughOptions) await startPoll({ restaurantIds, title, durationMinutes, planId });
  });

  const renderFields = (): ReactElement => (
    <>
      <OptionsField
        groupId={groupId}
        restaurants={restaurants}
        selectedIds={restaurantIds}
        isInvalid={isSubmitted && !hasEnoughOptions}
        draw={draw}
        onChange={(ids) => {
          setSelectedIds(ids);
          setHasChosenOptions(true);
        }}
      />
      <FormTextField
        control={form.control}
        name="title"
        rules={createRules(POLL_LIMITS.title)}
        label={t('create.title')}
        hint={t('create.optional')}
        placeholder={t('defaultTitle')}
        characterLimit={POLL_LIMITS.title.maxLength}
        enterKeyHint="done"
      />
      <DeadlineField durationMinutes={durationMinutes} onChange={setDurationMinutes} />
      <InlineAlert tone="info" message={t('create.rules')} />
    </>
  );

  const renderEmptyState = (): ReactElement => (
    <EmptyState
      icon={faSquarePollHorizontal}
      title={t('create.tooFew')}
      message={t('create.tooFewHint')}
    >
      <Button
        label={t('restaurants:addRestaurant')}
        onPress={() => navigation.navigate('AddRestaurant', { groupId })}
      />
    </EmptyState>
  );

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader title={t('start')} onClose={navigation.goBack} />
          <OfflineBanner />
        </>
      }
      footer={
        hasEnoughRestaurants && (
          <>
            <FormError control={form.control} />
            <Button label={t('create.submit')} isLoading={isSubmitting} onPress={submit} />
          </>
        )
      }
    >
      <QueryState query={listQuery}>
        {hasEnoughRestaurants ? renderFields : renderEmptyState}
      </QueryState>
    </FormScreen>
  );
}
