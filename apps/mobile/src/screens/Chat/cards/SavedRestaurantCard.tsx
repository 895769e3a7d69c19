import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import { RestaurantTile } from '../../../components/RestaurantTile';
import { Text } from '../../../components/Text';
import { useIsRestaurantRemoved } from '../../../hooks/restaurant/useIsRestaurantRemoved';
import { useRestaurant } from '../../../hooks/restaurant/useRestaurant';
import { useRestaurantSubtitle } from '../../../hooks/restaurant/useRestaurantSubtitle';
import type { MessageRestaurant } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getFullName } from '../../../utils/restaurantName';
import { joinDetails } from '../../../utils/text';
import { useBubbleStyles } from '../rows/bubbleStyles';

interface SavedRestaurantCardProps {
  groupId: string;
  /** The message's copy, which remains after the restaurant is removed. */
  restaurant: MessageRestaurant;
}

export function SavedRestaurantCard({
  groupId,
  restaurant: snapshot,
}: SavedRestaurantCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  const restaurant = useRestaurant(groupId, snapshot.id) ?? snapshot;
  const isRemoved = useIsRestaurantRemoved(groupId, snapshot.id);
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const subtitle = isRemoved ? t('card.removed') : formatSubtitle(restaurant);

  return (
    <PressableArea
      label={joinDetails([getFullName(restaurant), subtitle])}
      onPress={() =>
        navigation.navigate('RestaurantDetail', { groupId, restaurantId: restaurant.id })
      }
      style={[bubbleStyles.received, bubbleStyles.outlined, styles.card]}
    >
      <RestaurantTile restaurant={restaurant} size={42} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2} style={isRemoved && styles.removedName}>
          {getFullName(restaurant)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <Icon icon={faChevronRight} size={12} color="textSecondary" />
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    padding: 10,
    paddingRight: spacing.md,
  },
  removedName: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  texts: { flexShrink: 1 },
}));
