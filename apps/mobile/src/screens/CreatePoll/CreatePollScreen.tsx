import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useToast } from '../../components/overlay/ToastProvider';
import { QueryState } from '../../components/QueryState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useTextRules } from '../../hooks/form/useTextRules';
import type { RootScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/generatedLimits';
import { useCreatePollMutation } from '../../services/api/pollsApi';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { receiveMessage } from '../../services/chat/chatSync';
import { useAppDispatch } from '../../store/hooks';
import { DeadlineField } from './DeadlineField';
import { OptionsField } from './OptionsField';

const DEFAULT_DURATION_MINUTES = 60;
const POLL_LIMITS = LIMITS.CreatePollRequest;

export function CreatePollScreen({
  navigation,
  route,
}: RootScreenProps<'CreatePoll'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation(['poll', 'restaurants']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const createRules = useTextRules();
  const listQuery = useListRestaurantsQuery({ groupId });
  const [createPoll] = useCreatePollMutation();
  // One id for the whole form, so a retry after a lost response starts no second poll.
  const [clientMessageId] = useState(() => createUuid());
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [durationMinutes, setDurationMinutes] = useState(DEFAULT_DURATION_MINUTES);
  const form = useForm({ defaultValues: { title: '' } });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;

  const restaurants = listQuery.currentData ?? [];
  // Another member can remove a selected restaurant while the form is open.
  const restaurantIds = selectedIds.filter((id) => restaurants.some((row) => row.id === id));
  const hasEnoughOptions = restaurantIds.length >= POLL_LIMITS.restaurantIds.minItems;
  const hasEnoughRestaurants = restaurants.length >= POLL_LIMITS.restaurantIds.minItems;
  const leaveScreen = useDiscardGuard(isDirty || restaurantIds.length > 0);

  const submit = useFormSubmit(form, async ({ title }) => {
    if (!hasEnoughOptions) return;
    const createPollRequest = { clientMessageId, restaurantIds, title, durationMinutes };
    const message = await createPoll({ groupId, createPollRequest }).unwrap();
    void dispatch(receiveMessage(message));
    leaveScreen(() => navigation.popTo('Group', { groupId, tab: 'chat' }));
    showToast({ message: t('create.started') });
  });

  const renderFields = (): ReactElement => (
    <>
      <OptionsField
        groupId={groupId}
        restaurants={restaurants}
        selectedIds={restaurantIds}
        isInvalid={isSubmitted && !hasEnoughOptions}
        onChange={setSelectedIds}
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
