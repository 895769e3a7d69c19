import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/form/SearchField';
import { Sheet } from '../../components/overlay/Sheet';
import { SelectablePlaceRow } from '../../components/restaurant/SelectablePlaceRow';
import { Text } from '../../components/Text';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { spacing } from '../../theme/tokens';
import { getFullName } from '../../utils/restaurantName';
import { searchRestaurants } from '../../utils/searchRestaurants';
import { joinDetails } from '../../utils/text';
import { toggleItem } from '../../utils/toggleItem';

const { minItems: min, maxItems: max } = LIMITS.CreatePollRequest.restaurantIds;

export interface OptionSelection {
  groupId: string;
  restaurants: RestaurantResponse[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

interface OptionSheetProps extends OptionSelection {
  isVisible: boolean;
  onClose(): void;
}

export function OptionSheet({ isVisible, onClose, ...selection }: OptionSheetProps): ReactElement {
  const { t } = useTranslation(['poll', 'common']);
  const selectedCount = selection.selectedIds.length;
  const hint = t(selectedCount < max ? 'create.optionRange' : 'create.full', { min, max });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('create.chooseTitle')}
      message={hint}
      isScrollable={false}
      footer={
        <Button
          label={joinDetails([t('common:done'), t('create.selectedCount', { selectedCount, max })])}
          accessibilityLabel={t('common:done')}
          onPress={onClose}
        />
      }
    >
      <OptionList {...selection} />
    </Sheet>
  );
}

function OptionList({
  groupId,
  restaurants,
  selectedIds,
  onChange,
}: OptionSelection): ReactElement {
  const { t } = useTranslation('restaurants');
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchRestaurants(restaurants, query), [query, restaurants]);

  function renderRow({ item: restaurant }: { item: RestaurantResponse }): ReactElement {
    const isSelected = selectedIds.includes(restaurant.id);
    return (
      <SelectablePlaceRow
        place={restaurant}
        title={getFullName(restaurant)}
        subtitle={formatSubtitle(restaurant)}
        isSelected={isSelected}
        isDisabled={!isSelected && selectedIds.length >= max}
        onToggle={() => onChange(toggleItem(selectedIds, restaurant.id))}
      />
    );
  }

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
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('noMatch.search')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  empty: { padding: spacing.xxl },
});
