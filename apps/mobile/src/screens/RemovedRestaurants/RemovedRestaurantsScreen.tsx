import { faTrashCanArrowUp } from '@fortawesome/free-solid-svg-icons/faTrashCanArrowUp';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FullHeightScrollView } from '../../components/FullHeightScrollView';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { MoveShield } from '../../components/overlay/MoveShield';
import { QueryState } from '../../components/QueryState';
import { RestaurantTile } from '../../components/RestaurantTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import { useRemovedRestaurants } from '../../hooks/restaurant/useRemovedRestaurants';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import { useRestoreRestaurant } from '../../hooks/restaurant/useRestoreRestaurant';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { RootScreenProps } from '../../navigation/types';
import type { RemovedRestaurantResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';

export function RemovedRestaurantsScreen({
  navigation,
  route,
}: RootScreenProps<'RemovedRestaurants'>): ReactElement {
  const { t } = useTranslation('restaurants');
  const styles = useStyles();
  const { groupId } = route.params;
  const query = useRemovedRestaurants(groupId);
  const refreshProps = usePullToRefresh(query);

  function renderList(restaurants: RemovedRestaurantResponse[]): ReactElement {
    if (restaurants.length === 0) {
      return (
        <FullHeightScrollView>
          <EmptyState
            icon={faTrashCanArrowUp}
            title={t('removed.emptyTitle')}
            message={t('removed.emptyMessage')}
          />
        </FullHeightScrollView>
      );
    }
    return (
      <FlashList
        {...refreshProps}
        data={restaurants}
        keyExtractor={({ id }) => id}
        // The key keeps a recycled row from passing its spinner or shield to another restaurant.
        renderItem={({ item, index }) => (
          <View key={item.id}>
            <RemovedRow groupId={groupId} restaurant={item} />
            <MoveShield index={index} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {t('removed.hint')}
          </Text>
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('removed.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      <QueryState query={query} skeleton={<SkeletonRows tileSize={40} />}>
        {renderList}
      </QueryState>
    </Screen>
  );
}

interface RemovedRowProps {
  groupId: string;
  restaurant: RemovedRestaurantResponse;
}

function RemovedRow({ groupId, restaurant }: RemovedRowProps): ReactElement {
  const { t } = useTranslation('restaurants');
  const { formatShortDate } = useDateFormatter();
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const restoreRestaurant = useRestoreRestaurant(groupId);
  const [isRestoring, setIsRestoring] = useState(false);
  const name = getFullName(restaurant);

  async function handleRestore(): Promise<void> {
    setIsRestoring(true);
    await restoreRestaurant(restaurant);
    setIsRestoring(false);
  }

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([
        formatSubtitle(restaurant, 0),
        t('removed.date', { date: formatShortDate(restaurant.removedAt) }),
      ])}
      leading={<RestaurantTile restaurant={restaurant} size={40} />}
      action={
        restaurant.canManage && (
          <Button
            label={t('removed.restore')}
            accessibilityLabel={t('removed.restoreNamed', { name })}
            variant="tinted"
            size="small"
            isLoading={isRestoring}
            onPress={handleRestore}
          />
        )
      }
      hasSeparator
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hint: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
}));
