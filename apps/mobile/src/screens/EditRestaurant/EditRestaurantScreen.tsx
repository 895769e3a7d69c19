import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useToast } from '../../components/overlay/ToastProvider';
import { PlaceFields } from '../../components/restaurant/PlaceFields';
import {
  type GroupRestaurantProps,
  RestaurantLoader,
} from '../../components/restaurant/RestaurantLoader';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';
import { useUpdateRestaurantMutation } from '../../services/api/restaurantsApi';
import { getCoordinate } from '../../utils/distance';
import { DetailFields } from './DetailFields';
import { type EditValues, findChanges } from './findChanges';

export function EditRestaurantScreen({ route }: RootScreenProps<'EditRestaurant'>): ReactElement {
  return (
    <RestaurantLoader {...route.params}>
      {(props) => <EditRestaurantForm {...props} />}
    </RestaurantLoader>
  );
}

function EditRestaurantForm({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateRestaurant] = useUpdateRestaurantMutation();
  const [initialValues] = useState<EditValues>({
    name: restaurant.name,
    address: restaurant.address ?? '',
    coordinate: getCoordinate(restaurant),
    branch: restaurant.branch ?? '',
    area: restaurant.area ?? '',
    nameEn: restaurant.nameEn ?? '',
    nameZh: restaurant.nameZh ?? '',
    nameJa: restaurant.nameJa ?? '',
  });
  const form = useForm({ defaultValues: initialValues });
  const { isDirty, isSubmitting } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);

  const submit = useFormSubmit(form, async (values) => {
    const updateRestaurantRequest = findChanges(initialValues, values);
    if (Object.keys(updateRestaurantRequest).length > 0) {
      const target = { groupId: group.id, restaurantId: restaurant.id };
      await updateRestaurant({ ...target, updateRestaurantRequest }).unwrap();
      showToast({ message: t('edit.saved') });
    }
    leaveScreen(navigation.goBack);
  });

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader title={t('edit.title')} onBack={navigation.goBack} />
          <OfflineBanner />
        </>
      }
      footer={
        <>
          <FormError control={form.control} />
          <Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormProvider {...form}>
        <PlaceFields group={group} restaurant={restaurant} />
        <DetailFields initialValues={initialValues} />
      </FormProvider>
    </FormScreen>
  );
}
