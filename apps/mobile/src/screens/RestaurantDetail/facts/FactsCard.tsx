import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { useCopyText } from '../../../hooks/device/useCopyText';
import { useOpenLink } from '../../../hooks/device/useOpenLink';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import { getHost } from '../../../utils/url';
import { HoursRow } from '../hours/HoursRow';
import { AddressRow } from '../maps/AddressRow';
import { FactRow } from './FactRow';
import { FactsSheet } from './FactsSheet';

export function FactsCard(props: GroupRestaurantProps): ReactElement {
  const { diets, phone, priceBand, sourceUrl, website } = props.restaurant;
  const { t } = useTranslation(['facts', 'restaurantDetail']);
  const copyText = useCopyText();
  const openLink = useOpenLink();
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = (): void => setIsEditing(true);

  return (
    <View style={styles.rows}>
      <AddressRow {...props} />
      <HoursRow {...props} />
      {diets && (
        <FactRow
          icon={faLeaf}
          name={t('diets.title')}
          text={joinDetails(diets.map((diet) => t(`diets.${diet}`)))}
          onPress={openEditor}
        />
      )}
      {phone && (
        <FactRow
          icon={faPhone}
          name={t('copyPhone')}
          text={phone}
          onPress={() => copyText(phone, t('phoneCopied'))}
        />
      )}
      {website && (
        <FactRow
          icon={faGlobe}
          name={t('website')}
          text={getHost(website)}
          onPress={() => void openLink(website)}
        />
      )}
      {sourceUrl && (
        <FactRow
          icon={faLink}
          text={t('restaurantDetail:maps.savedLink', { host: getHost(sourceUrl) })}
          onPress={() => void openLink(sourceUrl)}
        />
      )}
      <FactRow
        icon={faPen}
        text={t((diets ?? phone ?? priceBand ?? website) ? 'details.edit' : 'details.add')}
        onPress={openEditor}
      />
      <FactsSheet {...props} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  );
}

// The rows have their own padding, and their pressed highlight spans the screen.
const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.screen } });
