import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTileRow } from '../../../components/ActionTileRow';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { useDevice } from '../../../device/DeviceContext';
import { useOpenLink } from '../../../hooks/device/useOpenLink';
import { useCityName } from '../../../hooks/group/useCityName';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { useContactActions } from '../../../hooks/restaurant/useContactActions';
import { buildDestination, buildShareText } from '../../../utils/mapUrls';

export function ActionTiles({ group: { city }, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation(['facts', 'common']);
  const { share } = useDevice();
  const getCityName = useCityName();
  const openLink = useOpenLink();
  const showErrorToast = useErrorToast();
  const { contactActions, mapAppSheet } = useContactActions(restaurant, city);
  const { website, sourceUrl } = restaurant;

  function sharePlace(): void {
    const destination = buildDestination(restaurant, city.countryCode, getCityName(city));
    share.shareText(buildShareText(destination, sourceUrl)).catch(showErrorToast);
  }

  const actions = [
    ...contactActions,
    ...(website
      ? [{ label: t('website'), icon: faGlobe, onPress: () => void openLink(website) }]
      : []),
    { label: t('common:share'), icon: faArrowUpFromBracket, onPress: sharePlace },
  ];

  return (
    <>
      <ActionTileRow actions={actions} />
      {mapAppSheet}
    </>
  );
}
