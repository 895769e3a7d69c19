import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { InlineAlert } from '../../components/InlineAlert';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useDebouncedValue } from '../../hooks/form/useDebouncedValue';
import { useCityName } from '../../hooks/group/useCityName';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import type {
  GroupResponse,
  PlaceResponse,
  RestaurantResponse,
} from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useSearchPlacesQuery } from '../../services/api/placesApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { countCharacters } from '../../utils/text';
import { isAmbiguousPlace } from './isAmbiguousPlace';
import { PlaceRow } from './PlaceRow';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = LIMITS.searchPlaces.query.maxLength;

interface SearchResultsProps {
  group: GroupResponse;
  query: string;
  savedRestaurants: readonly RestaurantResponse[];
  onSelect(place: PlaceResponse): void;
  onSelectSaved(restaurant: RestaurantResponse): void;
  onPasteLink(): void;
  onAddManually(): void;
}

export function SearchResults({
  group,
  query,
  savedRestaurants,
  onSelect,
  onSelectSaved,
  onPasteLink,
  onAddManually,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['addRestaurant', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const city = useCityName()(group.city);
  const sentQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  // An empty query returns no places, but tells whether the city has a catalog.
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    { groupId: group.id, query: sentQuery },
    { skip: countCharacters(sentQuery) > MAX_QUERY_LENGTH },
  );
  const isPending = isFetching || sentQuery !== query;

  function renderNoPlaces(title: string, message: string): ReactElement {
    return (
      <EmptyState icon={faMagnifyingGlass} title={title} message={message} style={styles.empty}>
        <Button label={t('search.pasteInstead')} icon={faLink} onPress={onPasteLink} />
        <Button label={t('addManually')} icon={faPen} variant="tinted" onPress={onAddManually} />
      </EmptyState>
    );
  }

  if (data?.hasCatalog === false) {
    return renderNoPlaces(t('search.noCatalogTitle', { city }), t('search.noCatalogMessage'));
  }
  if (query === '') {
    const title = t('search.hintTitle', { city });
    return (
      <EmptyState
        icon={faMagnifyingGlass}
        title={title}
        message={t('search.hintMessage')}
        style={styles.empty}
      />
    );
  }
  if (countCharacters(query) > MAX_QUERY_LENGTH) {
    return <InlineAlert message={t('common:tooLong', { max: MAX_QUERY_LENGTH })} />;
  }
  if (error) {
    const message = getErrorMessage(error);
    return <ErrorState message={message} isRetrying={isFetching} onRetry={() => void refetch()} />;
  }
  if (!data?.places.length) {
    if (!isPending) return renderNoPlaces(t('search.noResultTitle'), t('search.noResultMessage'));
    return (
      <View style={styles.fullWidth}>
        <SkeletonRows tileSize={44} />
      </View>
    );
  }

  return (
    <>
      <View>
        <SectionTitle title={t('search.scope', { city })} />
        {data.places.map((place) => {
          const saved = savedRestaurants.find(({ placeId }) => placeId === place.placeId);
          return (
            <PlaceRow
              key={place.placeId}
              place={place}
              isAmbiguous={isAmbiguousPlace(place, data.places)}
              isSaved={saved !== undefined}
              onPress={() => (saved ? onSelectSaved(saved) : onSelect(place))}
              style={styles.fullWidth}
            />
          );
        })}
      </View>
      <Button label={t('search.notListed')} icon={faPen} variant="tinted" onPress={onAddManually} />
      {data.attributions.length > 0 && (
        <Text variant="micro" color="textSecondary" align="center">
          {data.attributions.join(', ')}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // Not centered, because the keyboard covers the lower half.
  empty: { flexGrow: 0, paddingVertical: spacing.sm },
  fullWidth: { marginHorizontal: -spacing.screen },
}));
