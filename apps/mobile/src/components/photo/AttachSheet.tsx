import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { useAddPhotosMutation } from '../../services/api/photosApi';
import { useListRestaurantsQuery, useListVisitsQuery } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';
import { EmptyState } from '../EmptyState';
import { InlineAlert } from '../InlineAlert';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import { useToast } from '../overlay/ToastProvider';
import { QueryState } from '../QueryState';
import { RestaurantSearchList } from '../restaurant/RestaurantSearchList';
import { RestaurantTile } from '../RestaurantTile';

export interface AttachRequest {
  photoKeys: string[];
  /** Skips to the choice of one of its visits. */
  restaurant?: RestaurantResponse;
}

interface AttachSheetProps {
  groupId: string;
  /** Null closes the sheet. */
  request: AttachRequest | null;
  onClose(): void;
}

/** Adds photos that the group already has to a restaurant, and then optionally to a visit. */
export function AttachSheet({ groupId, request, onClose }: AttachSheetProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [addPhotos, { error, isLoading, originalArgs, reset }] = useAddPhotosMutation();
  const [chosenRestaurant, setChosenRestaurant] = useState<RestaurantResponse>();
  const visitedRestaurant = chosenRestaurant ?? request?.restaurant;

  function closeSheet(): void {
    setChosenRestaurant(undefined);
    reset();
    onClose();
  }

  async function attachPhotos({ id, name }: RestaurantResponse, visitedOn?: string): Promise<void> {
    if (!request || isLoading) return;
    const addPhotosRequest = { photoKeys: request.photoKeys, visitedOn };
    const { data } = await addPhotos({ groupId, restaurantId: id, addPhotosRequest });
    if (!data) return;
    closeSheet();
    showToast({ message: t('attach.done', { name }) });
  }

  return (
    <Sheet
      isVisible={request !== null}
      title={t(visitedRestaurant ? 'attach.visitTitle' : 'attach.title')}
      message={visitedRestaurant && getFullName(visitedRestaurant)}
      isScrollable={visitedRestaurant !== undefined}
      onClose={closeSheet}
    >
      {error && (
        <InlineAlert message={getErrorMessage(error)} style={!visitedRestaurant && styles.inset} />
      )}
      {visitedRestaurant ? (
        <VisitChoices
          groupId={groupId}
          restaurantId={visitedRestaurant.id}
          pendingDate={isLoading ? originalArgs?.addPhotosRequest.visitedOn : null}
          onSelect={(visitedOn) => void attachPhotos(visitedRestaurant, visitedOn)}
        />
      ) : (
        <RestaurantChoices
          groupId={groupId}
          pendingId={isLoading ? originalArgs?.restaurantId : undefined}
          onSelect={(restaurant) =>
            restaurant.lastVisitedOn
              ? setChosenRestaurant(restaurant)
              : void attachPhotos(restaurant)
          }
        />
      )}
    </Sheet>
  );
}

interface RestaurantChoicesProps {
  groupId: string;
  pendingId: string | undefined;
  onSelect(restaurant: RestaurantResponse): void;
}

function RestaurantChoices({ groupId, pendingId, onSelect }: RestaurantChoicesProps): ReactElement {
  const { t } = useTranslation('photos');
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const query = useListRestaurantsQuery({ groupId });
  // A photo is most likely of the last place that the group went to.
  const restaurants = useMemo(
    () =>
      [...(query.data ?? [])].sort((first, second) =>
        (second.lastVisitedOn ?? '').localeCompare(first.lastVisitedOn ?? ''),
      ),
    [query.data],
  );

  const renderRow = (restaurant: RestaurantResponse): ReactElement => (
    <ListRow
      title={getFullName(restaurant)}
      subtitle={formatSubtitle(restaurant)}
      leading={<RestaurantTile restaurant={restaurant} size={40} />}
      trailing={restaurant.id === pendingId && <ActivityIndicator />}
      onPress={() => onSelect(restaurant)}
    />
  );

  return (
    <QueryState query={query}>
      {() =>
        restaurants.length === 0 ? (
          <EmptyState icon={faUtensils} title={t('attach.noRestaurants')} />
        ) : (
          <RestaurantSearchList restaurants={restaurants} renderRow={renderRow} />
        )
      }
    </QueryState>
  );
}

interface VisitChoicesProps {
  groupId: string;
  restaurantId: string;
  /** Undefined while the choice without a visit is being saved, and null while none is. */
  pendingDate: string | undefined | null;
  onSelect(visitedOn?: string): void;
}

function VisitChoices({ pendingDate, onSelect, ...target }: VisitChoicesProps): ReactElement {
  const { t } = useTranslation('photos');
  const { formatDayLabel } = useDateFormatter();
  return (
    <QueryState query={useListVisitsQuery(target)}>
      {(dates) => (
        <View>
          {[undefined, ...dates].map((date) => (
            <ListRow
              key={date ?? 'none'}
              title={date ? formatDayLabel(date) : t('attach.noVisit')}
              trailing={date === pendingDate && <ActivityIndicator />}
              isInset={false}
              hasSeparator
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      )}
    </QueryState>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  inset: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
}));
