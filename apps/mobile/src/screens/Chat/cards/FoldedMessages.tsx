import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { PressableArea } from '../../../components/PressableArea';
import { RestaurantTile } from '../../../components/RestaurantTile';
import { Text } from '../../../components/Text';
import { useIsRestaurantRemoved } from '../../../hooks/restaurant/useIsRestaurantRemoved';
import { useRestaurant } from '../../../hooks/restaurant/useRestaurant';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { ColorName } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { getFullName } from '../../../utils/restaurantName';
import { joinDetails } from '../../../utils/text';
import type { FoldableMessage } from '../list/folding';

interface FoldedMessagesProps {
  /** Oldest first, and all of one kind. */
  messages: FoldableMessage[];
  color: ColorName;
}

/** A button that counts the messages folded into a card, and the sheet that lists them. */
export function FoldedMessages({ messages, color }: FoldedMessagesProps): ReactElement {
  const { t } = useTranslation('chat');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const key = messages[0]?.kind === 'pick' ? 'card.earlierRolls' : 'card.earlierSaves';
  const label = t(key, { count: messages.length });

  return (
    <>
      <PressableArea label={label} onPress={() => setIsSheetVisible(true)} style={styles.button}>
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
        <Icon icon={faChevronRight} size={10} color={color} />
      </PressableArea>
      <Sheet isVisible={isSheetVisible} onClose={closeSheet} title={label}>
        <View>
          {[...messages].reverse().map((message) => (
            <FoldedMessageRow key={message.id} message={message} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

function FoldedMessageRow({ message }: { message: FoldableMessage }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const { groupId, restaurant: snapshot } = message;
  const restaurant = useRestaurant(groupId, snapshot.id) ?? snapshot;
  const isRemoved = useIsRestaurantRemoved(groupId, snapshot.id);

  return (
    <ListRow
      title={getFullName(restaurant)}
      subtitle={joinDetails([
        isRemoved && t('card.removed'),
        message.senderName ?? t('common:deletedUser'),
        formatTime(message.createdAt),
      ])}
      leading={<RestaurantTile restaurant={restaurant} size={40} />}
      isInset={false}
      onPress={() =>
        navigation.navigate('RestaurantDetail', { groupId, restaurantId: restaurant.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.xs,
  },
  label: { flexShrink: 1 },
});
