import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TileAction } from '../../components/ActionTileRow';
import type { CityResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { buildPhoneUrl } from '../../utils/url';
import { useOpenLink } from '../device/useOpenLink';
import { useDirections } from './useDirections';

interface ContactActions {
  /** Directions, and Call if the number is known. */
  contactActions: TileAction[];
  /** The caller renders it. */
  mapAppSheet: ReactElement;
}

export function useContactActions(
  restaurant: RestaurantResponse,
  city: CityResponse,
): ContactActions {
  const { t } = useTranslation('facts');
  const openLink = useOpenLink();
  const { openDirections, mapAppSheet } = useDirections(restaurant, city);
  const { phone } = restaurant;
  const contactActions = [
    { label: t('directions'), icon: faLocationArrow, onPress: openDirections },
    ...(phone
      ? [{ label: t('call'), icon: faPhone, onPress: () => void openLink(buildPhoneUrl(phone)) }]
      : []),
  ];
  return { contactActions, mapAppSheet };
}
