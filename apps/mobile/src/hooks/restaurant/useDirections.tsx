import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ActionSheet, type SheetAction } from '../../components/overlay/ActionSheet';
import { useDevice } from '../../device/DeviceContext';
import type { CityResponse } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { mapAppChosen, selectMapApp } from '../../store/mapAppSlice';
import { getCoordinate } from '../../utils/distance';
import {
  buildDestination,
  buildMapUrls,
  type DestinationPlace,
  getMapRegion,
  listMapApps,
  type MapApp,
} from '../../utils/mapUrls';
import { getHost } from '../../utils/url';
import { useOpenLink } from '../device/useOpenLink';
import { useCityName } from '../group/useCityName';

const IS_IOS = Platform.OS === 'ios';

type DirectionsPlace = DestinationPlace & { sourceUrl?: string | null };

export interface Directions {
  /** Opens the remembered maps app, or asks for one. */
  openDirections: () => void;
  /** Always asks, and remembers the answer. */
  chooseMapApp: () => void;
  /** The caller renders it. */
  mapAppSheet: ReactElement;
}

export function useDirections(place: DirectionsPlace, city: CityResponse): Directions {
  const { t } = useTranslation('restaurantDetail');
  const dispatch = useAppDispatch();
  const { linking } = useDevice();
  const getCityName = useCityName();
  const openLink = useOpenLink();
  const region = getMapRegion(city.countryCode);
  const rememberedApp = useAppSelector((state) => selectMapApp(state, region));
  const [isChoosing, setIsChoosing] = useState(false);

  const { sourceUrl } = place;
  const hasPin = getCoordinate(place) !== null;
  // Without a pin, only the saved link identifies the exact place.
  const prefersLink = !hasPin && Boolean(sourceUrl);

  async function openApp(app: MapApp): Promise<void> {
    const destination = buildDestination(place, city.countryCode, getCityName(city));
    const { appUrl, webUrl } = buildMapUrls(app, destination, IS_IOS);
    if (!appUrl || !(await linking.openUrl(appUrl))) await openLink(webUrl);
  }

  const actions: SheetAction[] = listMapApps(city.countryCode, IS_IOS).map((app) => ({
    label: t(`maps.${app}`),
    icon: faMapLocationDot,
    isSelected: rememberedApp && app === rememberedApp,
    onPress: () => {
      dispatch(mapAppChosen({ region, app }));
      void openApp(app);
    },
  }));
  if (sourceUrl && prefersLink) {
    actions.unshift({
      label: t('maps.savedLink', { host: getHost(sourceUrl) }),
      icon: faLink,
      onPress: () => void openLink(sourceUrl),
    });
  }

  const chooseMapApp = (): void => setIsChoosing(true);
  return {
    openDirections:
      rememberedApp && !prefersLink ? () => void openApp(rememberedApp) : chooseMapApp,
    chooseMapApp,
    mapAppSheet: (
      <ActionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('maps.open')}
        message={t(hasPin ? 'maps.remembered' : 'maps.searchesByName')}
        actions={actions}
      />
    ),
  };
}
