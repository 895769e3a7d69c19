import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CityChip } from '../../components/city/CityChip';
import { CityPicker } from '../../components/city/CityPicker';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { useSearchText } from '../../hooks/form/useSearchText';
import type { CityResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { selectCurrentCity } from '../../store/citySlice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SearchResults } from './SearchResults';

export function GroupSearch(): ReactElement {
  const { t } = useTranslation(['groups', 'cities']);
  const styles = useStyles();
  const { text, setText, query } = useSearchText(LIMITS.searchGroups.query);
  const currentCity = useAppSelector(selectCurrentCity);
  const [selectedCity, setSelectedCity] = useState<CityResponse | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const city = selectedCity ?? currentCity;

  return (
    <>
      <View style={styles.header}>
        <SectionTitle title={t('join.find')} />
        <View style={styles.controls}>
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t('join.search')}
            label={t('join.searchLabel')}
            style={styles.search}
          />
          <CityChip
            city={city}
            placeholder={t('cities:chooseShort')}
            onPress={() => setIsPickerVisible(true)}
            style={styles.chip}
          />
        </View>
      </View>
      {city ? (
        <SearchResults city={city} query={query} />
      ) : (
        <EmptyState
          icon={faLocationDot}
          title={t('cities:choose')}
          message={t('join.noCityMessage')}
        />
      )}
      <CityPicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedCity={city}
        onSelect={setSelectedCity}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  chip: { maxWidth: '50%' },
}));
