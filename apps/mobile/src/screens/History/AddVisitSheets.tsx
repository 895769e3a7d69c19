import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { QueryState } from '../../components/QueryState';
import { RestaurantSearchList } from '../../components/restaurant/RestaurantSearchList';
import { RestaurantTile } from '../../components/RestaurantTile';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { getFullName } from '../../utils/restaurantName';
import { VisitSheet } from './VisitSheet';

interface AddVisitSheetsProps {
  groupId: string;
  isVisible: boolean;
  onClose(): void;
}

/** Asks for the place, and then for the day and who came. */
export function AddVisitSheets({ groupId, isVisible, onClose }: AddVisitSheetsProps): ReactElement {
  const { t } = useTranslation(['history', 'restaurants']);
  const navigation = useNavigation();
  // The list yields to Add restaurant, and returns with the new place.
  const isFocused = useIsFocused();
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const query = useListRestaurantsQuery({ groupId });
  const [restaurant, setRestaurant] = useState<RestaurantResponse>();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function renderRow(place: RestaurantResponse): ReactElement {
    return (
      <ListRow
        title={getFullName(place)}
        subtitle={formatSubtitle(place)}
        leading={<RestaurantTile restaurant={place} size={40} />}
        hasSeparator
        onPress={() => {
          onClose();
          setRestaurant(place);
          setIsFormOpen(true);
        }}
      />
    );
  }

  return (
    <>
      <Sheet
        isVisible={isVisible && isFocused}
        onClose={onClose}
        title={t('choosePlace')}
        isScrollable={false}
      >
        <QueryState query={query}>
          {(restaurants) => (
            <RestaurantSearchList
              restaurants={restaurants}
              renderRow={renderRow}
              emptyAction={
                <Button
                  label={t('restaurants:addRestaurant')}
                  icon={faPlus}
                  variant="tinted"
                  onPress={() => navigation.navigate('AddRestaurant', { groupId })}
                />
              }
            />
          )}
        </QueryState>
      </Sheet>
      {restaurant && (
        <VisitSheet
          key={restaurant.id}
          groupId={groupId}
          restaurant={restaurant}
          isVisible={isFormOpen}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
