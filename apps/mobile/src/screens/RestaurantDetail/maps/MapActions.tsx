import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ActionSheet, type SheetAction } from '../../../components/overlay/ActionSheet';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { useDevice } from '../../../device/DeviceContext';
import { useCopyText } from '../../../hooks/device/useCopyText';
import { useOpenLink } from '../../../hooks/device/useOpenLink';
import { useCityName } from '../../../hooks/group/useCityName';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getCoordinate } from '../../../utils/distance';
import { buildMapUrls, buildShareText, listMapApps, type MapUrls } from './mapUrls';

const IS_IOS = Platform.OS === 'ios';

export function MapActions({ group: { city }, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const styles = useStyles();
  const { linking, share } = useDevice();
  const getCityName = useCityName();
  const openLink = useOpenLink();
  const copyText = useCopyText();
  const showErrorToast = useErrorToast();
  const [isChoosingApp, setIsChoosingApp] = useState(false);

  const { name, address, sourceUrl } = restaurant;
  const { countryCode } = city;
  const coordinate = getCoordinate(restaurant);
  const destination = { name, address, coordinate, countryCode, cityName: getCityName(city) };

  async function openUrls({ appUrl, webUrl }: MapUrls): Promise<void> {
    if (appUrl && (await linking.openUrl(appUrl))) return;
    await openLink(webUrl);
  }

  const actions: SheetAction[] = listMapApps(countryCode, IS_IOS).map((app) => ({
    label: t(`maps.${app}`),
    icon: faMapLocationDot,
    onPress: () => void openUrls(buildMapUrls(app, destination, IS_IOS)),
  }));
  if (sourceUrl) {
    // Without a pin, only the saved link identifies the exact place, so it comes first.
    actions.splice(coordinate ? actions.length : 0, 0, {
      label: t('maps.savedLink'),
      icon: faLink,
      onPress: () => void openLink(sourceUrl),
    });
  }
  if (address) {
    actions.push({
      label: t('maps.copyAddress'),
      icon: faCopy,
      onPress: () => copyText(address, t('maps.addressCopied')),
    });
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('maps.open')}
        icon={faLocationArrow}
        onPress={() => setIsChoosingApp(true)}
        style={styles.button}
      />
      <Button
        label={t('common:share')}
        icon={faArrowUpFromBracket}
        variant="tinted"
        onPress={() =>
          share.shareText(buildShareText(destination, sourceUrl)).catch(showErrorToast)
        }
        style={styles.button}
      />
      <ActionSheet
        isVisible={isChoosingApp}
        onClose={() => setIsChoosingApp(false)}
        title={t('maps.open')}
        message={coordinate ? undefined : t('maps.searchesByName')}
        actions={actions}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
