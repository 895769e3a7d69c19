import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatDistance } from '../../../utils/distance';

interface NoMatchesProps {
  isCausedBySearch: boolean;
  radiusMeters: number | undefined;
  onReset(): void;
}

/** Stays at the top instead of the center, where the search keyboard would cover it. */
export function NoMatches({
  isCausedBySearch,
  radiusMeters,
  onReset,
}: NoMatchesProps): ReactElement {
  const { t } = useTranslation('restaurants');
  const filterMessage = radiusMeters
    ? t('noMatch.nearby', { distance: formatDistance(radiusMeters) })
    : t('noMatch.filter');
  return (
    <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={faMagnifyingGlass}
        title={t('noMatch.title')}
        message={isCausedBySearch ? t('noMatch.search') : filterMessage}
      >
        <Button label={t('noMatch.reset')} variant="tinted" onPress={onReset} />
      </EmptyState>
    </ScrollView>
  );
}
