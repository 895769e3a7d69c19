import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestaurantResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { searchRestaurants } from '../../utils/searchRestaurants';
import { SearchField } from '../form/SearchField';
import { Text } from '../Text';

interface RestaurantSearchListProps {
  restaurants: RestaurantResponse[];
  header?: ReactElement | null;
  /** Shown under the hint when nothing matches. */
  emptyAction?: ReactElement;
  renderRow: (restaurant: RestaurantResponse) => ReactElement;
}

/** A search field and its matches, for a sheet in which the user chooses among saved places. */
export function RestaurantSearchList({
  restaurants,
  header,
  emptyAction,
  renderRow,
}: RestaurantSearchListProps): ReactElement {
  const { t } = useTranslation('restaurants');
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchRestaurants(restaurants, query), [query, restaurants]);

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        label={t('search.label')}
        placeholder={t('search.placeholder', { count: restaurants.length })}
        style={styles.search}
      />
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <View style={styles.empty}>
            <Text color="textSecondary" align="center">
              {t('noMatch.search')}
            </Text>
            {emptyAction}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  empty: { gap: spacing.lg, padding: spacing.xxl },
});
