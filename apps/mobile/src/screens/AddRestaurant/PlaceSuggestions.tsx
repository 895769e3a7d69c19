import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '../../components/SectionTitle';
import type { PlaceResponse } from '../../services/api/generatedApi';
import { PlaceRow } from './PlaceRow';

interface PlaceSuggestionsProps {
  places: readonly PlaceResponse[];
  onSelect(place: PlaceResponse): void;
}

/** Catalog places that a link may mean. The link can also be saved without choosing one. */
export function PlaceSuggestions({ places, onSelect }: PlaceSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('addRestaurant');
  if (places.length === 0) return null;

  return (
    <View>
      <SectionTitle title={t('suggestions.title', { count: places.length })} />
      {places.map((place) => (
        <PlaceRow key={place.placeId} place={place} hasLocation onPress={() => onSelect(place)} />
      ))}
    </View>
  );
}
