import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PageTitle } from '../../components/PageTitle';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useUserCoordinateRefresh } from '../../hooks/device/useUserCoordinateRefresh';
import { useCityName } from '../../hooks/group/useCityName';
import { usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import type { TabScreenProps } from '../../navigation/types';
import { selectCurrentCity } from '../../store/citySlice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CityPlaces } from './CityPlaces';
import type { SavedCity } from './savedPlaces';
import { SavedSkeleton } from './SavedSkeleton';
import { useSavedCities } from './useSavedCities';

export function SavedScreen({ navigation }: TabScreenProps<'Saved'>): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const getCityName = useCityName();
  const currentCityId = useAppSelector(selectCurrentCity)?.id;
  const [chosenCityId, setChosenCityId] = useState<string | null>(null);
  const query = useSavedCities();
  const refreshProps = usePullToRefresh(query);
  useUserCoordinateRefresh();

  function renderCities(citiesBySize: SavedCity[]): ReactElement {
    const cities = [
      ...citiesBySize.filter(({ city }) => city.id === currentCityId),
      ...citiesBySize.filter(({ city }) => city.id !== currentCityId),
    ];
    const selection = cities.find(({ city }) => city.id === chosenCityId) ?? cities[0];
    if (!selection) {
      return (
        <ScrollView
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={[styles.empty, { paddingBottom: tabBarHeight }]}
        >
          <EmptyState icon={faBookmark} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.action')} onPress={() => navigation.navigate('Groups')} />
          </EmptyState>
        </ScrollView>
      );
    }
    return (
      <>
        <ChipRow style={styles.cities}>
          {cities.map(({ city, places }) => (
            <Chip
              key={city.id}
              label={getCityName(city)}
              count={places.length}
              isSelected={city.id === selection.city.id}
              onPress={() => setChosenCityId(city.id)}
            />
          ))}
        </ChipRow>
        {query.isIncomplete && (
          <InlineAlert
            tone="warning"
            message={t('incomplete')}
            action={{ label: t('common:retry'), onPress: refreshProps.onRefresh }}
            style={styles.alert}
          />
        )}
        <CityPlaces {...selection} {...refreshProps} />
      </>
    );
  }

  return (
    <Screen edges={['top']}>
      <PageTitle title={t('common:tabs.Saved')} />
      <OfflineBanner />
      <QueryState query={query} skeleton={<SavedSkeleton />}>
        {renderCities}
      </QueryState>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  empty: { flexGrow: 1 },
  cities: { marginBottom: spacing.xs },
  alert: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
}));
