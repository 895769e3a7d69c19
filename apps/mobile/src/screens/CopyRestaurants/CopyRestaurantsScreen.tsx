import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/form/SearchField';
import { GroupLoader } from '../../components/group/GroupLoader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { CopySheet } from '../../components/restaurant/CopySheet';
import { SelectablePlaceRow } from '../../components/restaurant/SelectablePlaceRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import type { RootScreenProps } from '../../navigation/types';
import type { GroupResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';
import { searchRestaurants } from '../../utils/searchRestaurants';
import { setMembership } from '../../utils/setMembership';

export function CopyRestaurantsScreen({
  navigation,
  route,
}: RootScreenProps<'CopyRestaurants'>): ReactElement {
  const { t } = useTranslation('imports');
  const query = useListRestaurantsQuery(route.params);
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => (
        <Screen>
          <ScreenHeader title={t('copy.title')} onBack={navigation.goBack} />
          <OfflineBanner />
          <QueryState query={query}>
            {(restaurants) => <RestaurantSelection group={group} restaurants={restaurants} />}
          </QueryState>
        </Screen>
      )}
    </GroupLoader>
  );
}

interface RestaurantSelectionProps {
  group: GroupResponse;
  restaurants: RestaurantResponse[];
}

function RestaurantSelection({ group, restaurants }: RestaurantSelectionProps): ReactElement {
  const { t } = useTranslation(['imports', 'restaurants', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const formatSubtitle = useRestaurantSubtitle(group.id);
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<ReadonlySet<string>>(new Set());
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);

  const matches = useMemo(
    () => searchRestaurants(restaurants, searchText),
    [restaurants, searchText],
  );
  const matchIds = matches.map(({ id }) => id);
  const areAllSelected = matchIds.length > 0 && matchIds.every((id) => selection.has(id));
  const selectedIds = restaurants.map(({ id }) => id).filter((id) => selection.has(id));

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          label={t('restaurants:search.label')}
          placeholder={t('common:search')}
          style={styles.search}
        />
        <Button
          label={t(areAllSelected ? 'review.clear' : 'review.selectAll')}
          variant="text"
          size="small"
          onPress={() => setSelection(setMembership(selection, matchIds, !areAllSelected))}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SelectablePlaceRow
            place={item}
            title={getFullName(item)}
            subtitle={formatSubtitle(item)}
            isSelected={selection.has(item.id)}
            onToggle={() =>
              setSelection(setMembership(selection, [item.id], !selection.has(item.id)))
            }
          />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('restaurants:noMatch.search')}
          </Text>
        }
      />
      <Button
        label={
          selectedIds.length > 0
            ? t('copy.submit', { count: selectedIds.length })
            : t('review.choose')
        }
        isDisabled={selectedIds.length === 0}
        onPress={() => setIsChoosingGroup(true)}
        style={styles.submit}
      />
      <CopySheet
        isVisible={isChoosingGroup}
        onClose={() => setIsChoosingGroup(false)}
        source={group}
        restaurantIds={selectedIds}
        onCopied={() => navigation.isFocused() && navigation.goBack()}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  search: { flex: 1 },
  empty: { padding: spacing.xxl },
  submit: { marginHorizontal: spacing.screen, marginVertical: spacing.md },
}));
