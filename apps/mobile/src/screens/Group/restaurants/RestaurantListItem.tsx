import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RestaurantRow } from '../../../components/restaurant/RestaurantRow';
import { Separator } from '../../../components/Separator';
import type { CityResponse, RestaurantResponse } from '../../../services/api/generatedApi';
import { DISABLED_OPACITY } from '../../../theme/tokens';
import { type SwipeAction, SwipeableRow } from './SwipeableRow';

interface RestaurantListItemProps {
  restaurant: RestaurantResponse;
  city: CityResponse;
  subtitle: string;
  isRemoving: boolean;
  onOpen(restaurant: RestaurantResponse): void;
  onEditNote(restaurant: RestaurantResponse): void;
  onRemove(restaurant: RestaurantResponse): void;
  onSwipeStart(row: SwipeableMethods | null): void;
}

export const RestaurantListItem = memo(function RestaurantListItem({
  restaurant,
  city,
  subtitle,
  isRemoving,
  onOpen,
  onEditNote,
  onRemove,
  onSwipeStart,
}: RestaurantListItemProps): ReactElement {
  const { t } = useTranslation(['restaurants', 'common']);
  const noteAction: SwipeAction = {
    name: 'note',
    label: t('note.action'),
    icon: faPen,
    fill: 'primaryFill',
    onPress: () => onEditNote(restaurant),
  };
  const removeAction: SwipeAction = {
    name: 'remove',
    label: t('common:remove'),
    icon: faTrash,
    fill: 'badge',
    onPress: () => onRemove(restaurant),
  };

  return (
    <View aria-busy={isRemoving} style={isRemoving && styles.removing}>
      <SwipeableRow
        itemId={restaurant.id}
        actions={restaurant.canManage ? [noteAction, removeAction] : [noteAction]}
        onSwipeStart={onSwipeStart}
        onPress={() => onOpen(restaurant)}
      >
        {(rowProps) => (
          <RestaurantRow {...rowProps} restaurant={restaurant} city={city} subtitle={subtitle} />
        )}
      </SwipeableRow>
      <Separator isInset />
    </View>
  );
});

const styles = StyleSheet.create({
  removing: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
