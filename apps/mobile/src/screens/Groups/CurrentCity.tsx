import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CityChip } from '../../components/city/CityChip';
import { CityPicker } from '../../components/city/CityPicker';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { lookUpCityIfAllowed } from '../../services/groups/useAutomaticCity';
import { citySelected, selectCityLookupFailure, selectCurrentCity } from '../../store/citySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Shows the city chip, or asks for a city if the location gives none. */
export function CurrentCity(): ReactElement {
  const { t } = useTranslation('cities');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const city = useAppSelector(selectCurrentCity);
  const lookupFailure = useAppSelector(selectCityLookupFailure);
  const userId = useAppSelector(selectUserId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);
  useFocusEffect(useCallback(() => dispatch(lookUpCityIfAllowed()), [dispatch]));

  return (
    <View style={styles.container}>
      {city === null && lookupFailure !== null ? (
        <Card isPadded={false} style={styles.prompt}>
          <ListRow
            title={t('choose')}
            subtitle={t(`reason.${lookupFailure}`)}
            leading={<IconTile icon={faLocationDot} hue="blue" />}
            hasChevron
            onPress={openPicker}
          />
        </Card>
      ) : (
        <CityChip
          city={city}
          placeholder={t('locating')}
          onPress={openPicker}
          style={styles.chip}
        />
      )}
      <CityPicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedCity={city}
        onSelect={(selectedCity) => dispatch(citySelected({ city: selectedCity, userId }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.screen },
  prompt: { marginVertical: spacing.xs },
  chip: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -spacing.xs },
}));
