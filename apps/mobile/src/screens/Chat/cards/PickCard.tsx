import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { NoteChip } from '../../../components/NoteChip';
import { PlanButton } from '../../../components/plan/PlanButton';
import { PressableArea } from '../../../components/PressableArea';
import { RatingSummary } from '../../../components/RatingSummary';
import { HoursLine } from '../../../components/restaurant/HoursLine';
import { RestaurantTile } from '../../../components/RestaurantTile';
import { Text } from '../../../components/Text';
import { useIsRestaurantRemoved } from '../../../hooks/restaurant/useIsRestaurantRemoved';
import { useRestaurant } from '../../../hooks/restaurant/useRestaurant';
import { useRestaurantFacts } from '../../../hooks/restaurant/useRestaurantFacts';
import { useRestaurantSubtitle } from '../../../hooks/restaurant/useRestaurantSubtitle';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { PickMessage } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { getSenderName } from '../../../utils/messageSender';
import { getFullName } from '../../../utils/restaurantName';
import { joinDetails } from '../../../utils/text';
import type { FoldableMessage } from '../list/folding';
import { FoldedMessages } from './FoldedMessages';
import { VisitButton } from './VisitButton';

const FRAME_WIDTH = 3;

interface PickCardProps {
  message: PickMessage;
  foldedMessages?: FoldableMessage[];
}

/** The message holds a copy of the restaurant. The note and rating come from the viewer's list. */
export function PickCard({ message, foldedMessages }: PickCardProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { gradients, radii } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { groupId, pickDecision, planId, restaurant: snapshot } = message;
  const saved = useRestaurant(groupId, snapshot.id);
  const restaurant = saved ?? snapshot;
  const isRemoved = useIsRestaurantRemoved(groupId, snapshot.id);
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const subtitle = isRemoved ? t('card.removed') : formatSubtitle(restaurant);
  const { hours, priceAndDistance } = useRestaurantFacts(groupId, saved);
  const rating = saved?.averageRating ?? null;
  // A decision that is newer than the app has no text.
  const decision =
    pickDecision === 'dice' ? null : t(`decision.${pickDecision}`, { defaultValue: '' });
  const ratingLabel = rating !== null && t('common:ratingLabel', { rating: rating.toFixed(1) });

  return (
    <View style={styles.frame}>
      <Gradient colors={gradients.brand} borderRadius={radii.card} />
      <PickHeader message={message} foldedMessages={foldedMessages} />
      <View style={styles.body}>
        <PressableArea
          label={joinDetails([
            getFullName(restaurant),
            ratingLabel,
            subtitle,
            hours.text,
            priceAndDistance,
            decision,
            saved?.note,
          ])}
          onPress={() =>
            navigation.navigate('RestaurantDetail', { groupId, restaurantId: restaurant.id })
          }
          style={styles.restaurant}
        >
          <RestaurantTile restaurant={restaurant} />
          <View style={styles.texts}>
            <Text variant="cardTitle" numberOfLines={2} style={isRemoved && styles.removedName}>
              {getFullName(restaurant)}
            </Text>
            <View style={styles.details}>
              {rating !== null && <RatingSummary average={rating} variant="captionStrong" />}
              <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.shrink}>
                {subtitle}
              </Text>
            </View>
            <HoursLine summary={hours} details={priceAndDistance} />
            {Boolean(decision) && (
              <Text variant="captionStrong" color="primary">
                {decision}
              </Text>
            )}
            {saved?.note ? <NoteChip text={saved.note} numberOfLines={2} /> : null}
          </View>
        </PressableArea>
        {(saved || planId) && (
          <PlanButton
            groupId={groupId}
            restaurantId={snapshot.id}
            pickMessageId={message.id}
            planId={planId}
            variant="tinted"
            style={styles.planButton}
          />
        )}
        {saved && !planId && (
          <VisitButton groupId={groupId} restaurant={saved} pickedAt={message.createdAt} />
        )}
      </View>
    </View>
  );
}

function PickHeader({ message, foldedMessages }: PickCardProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { formatTime } = useDateFormatter();
  const styles = useStyles();
  const isDice = message.pickDecision === 'dice';
  const title = isDice
    ? t(message.routineName ? 'card.routineRolled' : 'card.rolled', {
        sender: getSenderName(message) ?? t('common:deletedUser'),
      })
    : joinDetails([t('card.pollResult'), message.text]);

  return (
    <View style={styles.header}>
      <Icon icon={isDice ? faDice : faSquarePollHorizontal} size={16} color="onFill" />
      <View accessible style={[styles.heading, !foldedMessages && styles.oneLine]}>
        <Text variant="captionStrong" color="onFill" numberOfLines={2} style={styles.shrink}>
          {title}
        </Text>
        <Text variant="caption" color="onFill">
          {formatTime(message.createdAt)}
        </Text>
      </View>
      {foldedMessages && (
        <View style={styles.folded}>
          <FoldedMessages messages={foldedMessages} color="onFill" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: { padding: FRAME_WIDTH, borderRadius: radii.card, backgroundColor: colors.primaryFill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  heading: { flex: 1, paddingTop: 6, paddingBottom: spacing.sm },
  oneLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  folded: { maxWidth: '45%' },
  body: { borderRadius: radii.card - FRAME_WIDTH, backgroundColor: colors.card },
  restaurant: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  planButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  removedName: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  shrink: { flexShrink: 1 },
}));
