import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import { useOpenLink } from '../../../hooks/device/useOpenLink';
import { useCityName } from '../../../hooks/group/useCityName';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { useDirections } from '../../../hooks/restaurant/useDirections';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { buildDestination, buildShareText } from '../../../utils/mapUrls';
import { buildPhoneUrl } from '../../../utils/url';

/** Four labels must fit across the narrowest phone. */
const MAX_LABEL_SCALE = 1.2;

export function ActionTiles({ group: { city }, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation(['facts', 'common']);
  const styles = useStyles();
  const { share } = useDevice();
  const getCityName = useCityName();
  const openLink = useOpenLink();
  const showErrorToast = useErrorToast();
  const { openDirections, mapAppSheet } = useDirections(restaurant, city);
  const { phone, website, sourceUrl } = restaurant;

  function sharePlace(): void {
    const destination = buildDestination(restaurant, city.countryCode, getCityName(city));
    share.shareText(buildShareText(destination, sourceUrl)).catch(showErrorToast);
  }

  const actions = [
    { label: t('directions'), icon: faLocationArrow, onPress: openDirections },
    ...(phone
      ? [{ label: t('call'), icon: faPhone, onPress: () => void openLink(buildPhoneUrl(phone)) }]
      : []),
    ...(website
      ? [{ label: t('website'), icon: faGlobe, onPress: () => void openLink(website) }]
      : []),
    { label: t('common:share'), icon: faArrowUpFromBracket, onPress: sharePlace },
  ];

  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <PressableArea key={label} label={label} onPress={() => onPress()} style={styles.tile}>
          <Icon icon={icon} size={17} color="primary" />
          <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {label}
          </Text>
        </PressableArea>
      ))}
      {mapAppSheet}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.control,
  },
}));
