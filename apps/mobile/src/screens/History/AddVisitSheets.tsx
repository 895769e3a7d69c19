import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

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
export function AddVisitSheets({ groupId, ...sheetProps }: AddVisitSheetsProps): ReactElement {
  const { t } = useTranslation('history');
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
          sheetProps.onClose();
          setRestaurant(place);
          setIsFormOpen(true);
        }}
      />
    );
  }

  return (
    <>
      <Sheet {...sheetProps} title={t('choosePlace')} isScrollable={false}>
        <QueryState query={query}>
          {(restaurants) => (
            <RestaurantSearchList restaurants={restaurants} renderRow={renderRow} />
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
