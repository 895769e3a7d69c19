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
import { useCityName } from '../../hooks/group/useCityName';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import type {
  GroupResponse,
  PlaceResponse,
  RestaurantResponse,
} from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { countCharacters } from '../../utils/text';
import { isBranch } from './branches';
import { PlaceRow } from './PlaceRow';
import { MAX_QUERY_LENGTH, usePlaceSearch } from './usePlaceSearch';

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
  const search = usePlaceSearch(group, query);
  const { places, isPending, nextPage } = search;

  function renderNoPlaces(title: string, message: string): ReactElement {
    return (
      <EmptyState icon={faMagnifyingGlass} title={title} message={message} style={styles.empty}>
        <Button label={t('search.pasteInstead')} icon={faLink} onPress={onPasteLink} />
        <Button label={t('addManually')} icon={faPen} variant="tinted" onPress={onAddManually} />
      </EmptyState>
    );
  }

  if (!search.hasCatalog) {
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
  if (search.error) {
    const message = getErrorMessage(search.error);
    return <ErrorState message={message} isRetrying={isPending} onRetry={search.retry} />;
  }
  if (places.length === 0) {
    if (!isPending) return renderNoPlaces(t('search.noResultTitle'), t('search.noResultMessage'));
    return (
      <View style={styles.fullWidth}>
        <SkeletonRows tileSize={44} />
      </View>
    );
  }

  return (
    <>
      {search.isPartial && <InlineAlert tone="info" message={t('search.partial')} />}
      <View>
        <SectionTitle title={t('search.scope', { city })} />
        {places.map((place) => {
          const saved = savedRestaurants.find(({ placeId }) => placeId === place.placeId);
          return (
            <PlaceRow
              key={place.placeId}
              place={place}
              hasLocation={isBranch(place, places)}
              origin={search.origin}
              isSaved={saved !== undefined}
              onPress={() => (saved ? onSelectSaved(saved) : onSelect(place))}
            />
          );
        })}
      </View>
      {nextPage?.error !== undefined && <InlineAlert message={getErrorMessage(nextPage.error)} />}
      {nextPage && (
        <Button
          label={t('search.showMore')}
          variant="neutral"
          isLoading={nextPage.isLoading}
          onPress={nextPage.load}
        />
      )}
      <Button label={t('search.notListed')} icon={faPen} variant="tinted" onPress={onAddManually} />
      {search.attributions.length > 0 && (
        <Text variant="micro" color="textSecondary" align="center">
          {search.attributions.join(', ')}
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
