import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { GroupNameField } from '../../components/group/GroupNameField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useToast } from '../../components/overlay/ToastProvider';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';
import type { CityResponse } from '../../services/api/generatedApi';
import { useCreateGroupMutation } from '../../services/api/groupsApi';
import { selectCurrentCity } from '../../store/citySlice';
import { useAppSelector } from '../../store/hooks';
import { CityField } from './CityField';

export function CreateGroupScreen({ navigation }: RootScreenProps<'CreateGroup'>): ReactElement {
  const { t } = useTranslation('groups');
  const showToast = useToast();
  const [createGroup] = useCreateGroupMutation();
  // One id for the whole form, so a retry after a lost response creates no second group.
  const [clientGroupId] = useState(() => createUuid());
  const form = useForm({ defaultValues: { name: '' } });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);
  // The current city can arrive after the screen has opened, so it is not a form default.
  const currentCity = useAppSelector(selectCurrentCity);
  const [selectedCity, setSelectedCity] = useState<CityResponse | null>(null);
  const city = selectedCity ?? currentCity;

  const submit = useFormSubmit(form, async ({ name }) => {
    if (city === null) return;
    const createGroupRequest = { clientGroupId, name, cityId: city.id };
    const group = await createGroup({ createGroupRequest }).unwrap();
    leaveScreen(() => navigation.replace('Group', { groupId: group.id }));
    showToast({ message: t('create.created') });
  });

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader title={t('create.title')} onBack={navigation.goBack} />
          <OfflineBanner />
        </>
      }
      footer={
        <>
          <FormError control={form.control} />
          <Button label={t('create.submit')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <GroupNameField control={form.control} name="name" onSubmitEditing={submit} />
      <CityField
        city={city}
        error={isSubmitted && city === null ? t('create.cityRequired') : undefined}
        onChange={setSelectedCity}
      />
      <Text variant="bodySmall" color="textSecondary">
        {t('create.privacy')}
      </Text>
    </FormScreen>
  );
}
