import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatDistance } from '../../../utils/distance';
import { NEARBY_RADIUS_METERS } from '../../../utils/restaurantFilter';

interface NoMatchesProps {
  cause: 'search' | 'filter' | 'nearby';
  onReset(): void;
  onAdd(): void;
}

/** Stays at the top instead of the center, where the search keyboard would cover it. */
export function NoMatches({ cause, onReset, onAdd }: NoMatchesProps): ReactElement {
  const { t } = useTranslation('restaurants');
  return (
    <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={faMagnifyingGlass}
        title={t('noMatch.title')}
        message={t(`noMatch.${cause}`, { distance: formatDistance(NEARBY_RADIUS_METERS) })}
      >
        <Button label={t('noMatch.reset')} variant="tinted" onPress={onReset} />
        <Button label={t('addRestaurant')} icon={faPlus} variant="text" onPress={onAdd} />
      </EmptyState>
    </ScrollView>
  );
}
