import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useSearchText } from '../../hooks/form/useSearchText';
import { useCityName } from '../../hooks/group/useCityName';
import { useLanguage } from '../../i18n/useLanguage';
import { useSearchCitiesQuery } from '../../services/api/citiesApi';
import type { CityResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { selectLocatedCity } from '../../store/citySlice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { joinDetails } from '../../utils/text';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../form/SearchField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import { QueryState } from '../QueryState';
import { SkeletonRows } from '../SkeletonRows';
import { describeCityArea } from './describeCityArea';

interface CityListProps {
  selectedCity: CityResponse | null;
  onSelect(city: CityResponse): void;
}

interface CityPickerProps extends CityListProps {
  isVisible: boolean;
  onClose(): void;
}

export function CityPicker({
  isVisible,
  onClose,
  selectedCity,
  onSelect,
}: CityPickerProps): ReactElement {
  const { t } = useTranslation('cities');
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('picker.title')} isScrollable={false}>
      <CityList
        selectedCity={selectedCity}
        onSelect={(city) => {
          onClose();
          onSelect(city);
        }}
      />
    </Sheet>
  );
}

function CityList({ selectedCity, onSelect }: CityListProps): ReactElement {
  const { t } = useTranslation('cities');
  const { t: translateCountry } = useTranslation('countries');
  const styles = useStyles();
  const language = useLanguage();
  const getCityName = useCityName();
  const { text, setText, query } = useSearchText(LIMITS.searchCities.query);
  const citiesQuery = useSearchCitiesQuery({ query });
  const locatedCity = useAppSelector(selectLocatedCity);

  function renderCity(city: CityResponse): ReactElement {
    const name = getCityName(city);
    const isLocated = city.id === locatedCity?.id;
    const isSelected = city.id === selectedCity?.id;
    const subtitle = joinDetails([
      isLocated && t('picker.located'),
      name !== city.nameEn && city.nameEn,
      describeCityArea(city, citiesQuery.data ?? [], translateCountry, language),
    ]);
    return (
      <ListRow
        key={city.id}
        title={name}
        subtitle={subtitle}
        label={[name, subtitle, ...(isSelected ? [t('picker.selected')] : [])].join(', ')}
        trailing={
          (isSelected || isLocated) && (
            <Icon icon={isSelected ? faCheck : faLocationArrow} color="primary" />
          )
        }
        hasSeparator
        onPress={() => onSelect(city)}
      />
    );
  }

  function renderCities(cities: CityResponse[]): ReactElement {
    const pinnedCity = query === '' ? locatedCity : null;
    return (
      <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
        {pinnedCity && renderCity(pinnedCity)}
        {cities.filter(({ id }) => id !== pinnedCity?.id).map(renderCity)}
        {cities.length === 0 && (
          <EmptyState
            icon={faMagnifyingGlass}
            title={t('picker.noResults')}
            message={t('picker.noResultsMessage')}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('picker.search')}
        style={styles.search}
      />
      <QueryState query={citiesQuery} skeleton={<SkeletonRows tileSize={36} />}>
        {renderCities}
      </QueryState>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
}));
