import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { InviteFriendsButton } from '../../../components/group/InviteFriendsButton';
import { QueryState } from '../../../components/QueryState';
import { usePullToRefresh } from '../../../hooks/request/usePullToRefresh';
import type { GroupResponse } from '../../../services/api/generatedApi';
import { useListRestaurantsQuery } from '../../../services/api/restaurantsApi';
import { RestaurantBrowser } from './RestaurantBrowser';

export function RestaurantsTab({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation('restaurants');
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const query = useListRestaurantsQuery({ groupId: group.id });
  const refreshProps = usePullToRefresh(query);

  const addRestaurant = (): void => navigation.navigate('AddRestaurant', { groupId: group.id });

  return (
    <QueryState query={query}>
      {(restaurants) =>
        restaurants.length > 0 ? (
          <RestaurantBrowser {...refreshProps} group={group} onAdd={addRestaurant} />
        ) : (
          <ScrollView
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={[styles.empty, { paddingBottom: insets.bottom }]}
          >
            <EmptyState title={t('empty.title')} message={t('empty.message')}>
              <Button icon={faPlus} label={t('addRestaurant')} onPress={addRestaurant} />
              <InviteFriendsButton group={group} />
            </EmptyState>
          </ScrollView>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
