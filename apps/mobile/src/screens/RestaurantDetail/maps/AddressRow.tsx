import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faTaxi } from '@fortawesome/free-solid-svg-icons/faTaxi';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/overlay/ActionSheet';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { useCopyText } from '../../../hooks/device/useCopyText';
import { useAreaName } from '../../../hooks/restaurant/useAreaName';
import { useDirections } from '../../../hooks/restaurant/useDirections';
import { FactRow } from '../facts/FactRow';
import { TaxiCard } from './TaxiCard';

export function AddressRow({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'facts']);
  const copyText = useCopyText();
  const getAreaName = useAreaName();
  const { chooseMapApp, mapAppSheet } = useDirections(restaurant, group.city);
  const [openSheet, setOpenSheet] = useState<'menu' | 'taxi' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { address } = restaurant;
  const text = address ?? getAreaName(restaurant) ?? t('facts:noAddress');

  const actions: SheetAction[] = [
    { label: t('facts:taxi.open'), icon: faTaxi, onPress: () => setOpenSheet('taxi') },
    { label: t('maps.choose'), icon: faMapLocationDot, onPress: chooseMapApp },
  ];
  if (address) {
    actions.push({
      label: t('maps.copyAddress'),
      icon: faCopy,
      onPress: () => copyText(address, t('maps.addressCopied')),
    });
  }

  return (
    <>
      <FactRow
        icon={faLocationDot}
        name={t('fields.address')}
        text={text}
        hasMenu
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={restaurant.name}
        message={address ?? undefined}
        actions={actions}
      />
      <TaxiCard
        group={group}
        restaurant={restaurant}
        isVisible={openSheet === 'taxi'}
        onClose={closeSheet}
      />
      {mapAppSheet}
    </>
  );
}
