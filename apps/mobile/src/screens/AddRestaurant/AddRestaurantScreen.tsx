import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestaurantSkeleton } from '../../components/restaurant/RestaurantSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useGroup } from '../../hooks/useGroup';
import type { RootScreenProps } from '../../navigation/types';
import { AddRestaurantForm } from './AddRestaurantForm';

export function AddRestaurantScreen({
  navigation,
  route,
}: RootScreenProps<'AddRestaurant'>): ReactElement {
  const { t } = useTranslation('addRestaurant');
  const { groupId, linkText = '' } = route.params;
  const group = useGroup(groupId);
  if (group) return <AddRestaurantForm group={group} initialLinkText={linkText} />;

  return (
    <Screen>
      <ScreenHeader title={t('title')} onClose={navigation.goBack} />
      <RestaurantSkeleton />
    </Screen>
  );
}
