import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { NoteChip } from '../../components/NoteChip';
import { RatingSummary } from '../../components/RatingSummary';
import { HoursLine } from '../../components/restaurant/HoursLine';
import { RestaurantCover } from '../../components/restaurant/RestaurantCover';
import { RestaurantTile } from '../../components/RestaurantTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useGroup } from '../../hooks/group/useGroup';
import { useIsRestaurantRemoved } from '../../hooks/restaurant/useIsRestaurantRemoved';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { useRestaurantFacts } from '../../hooks/restaurant/useRestaurantFacts';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import type { MessageRestaurant } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';
import { ResultActions } from './ResultActions';

/** In a shorter window, the buttons would cover the end of the full-size card. */
const MIN_REGULAR_CARD_WINDOW_HEIGHT = 800;
const COVER_HEIGHT = 132;

interface ResultCardProps {
  groupId: string;
  /** The pick message's copy. The note and the rating come from the user's restaurant list. */
  restaurant: MessageRestaurant;
  /** False for an offline roll, which stays on the device. */
  isPosted: boolean;
}

export function ResultCard({
  groupId,
  restaurant: snapshot,
  isPosted,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation(['pick', 'chat']);
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_CARD_WINDOW_HEIGHT;
  const group = useGroup(groupId);
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const saved = useRestaurant(groupId, snapshot.id);
  const restaurant = saved ?? snapshot;
  const isRemoved = useIsRestaurantRemoved(groupId, snapshot.id);
  const { hours, priceAndDistance } = useRestaurantFacts(groupId, saved);
  const rating = saved?.averageRating ?? null;
  useAnnouncement(
    t(isPosted ? 'announcement' : 'privateAnnouncement', { name: getFullName(snapshot) }),
  );

  return (
    <Card isPadded={false} style={styles.card}>
      {!isCompact && <RestaurantCover restaurant={restaurant} height={COVER_HEIGHT} />}
      <View style={styles.content}>
        <View style={styles.heading}>
          {isCompact && <RestaurantTile restaurant={restaurant} />}
          <View style={styles.texts}>
            <View style={styles.nameRow}>
              <Text testID="picked-name" role="heading" variant="title" style={styles.name}>
                {getFullName(restaurant)}
              </Text>
              {rating !== null && <RatingSummary average={rating} variant="cardTitle" />}
            </View>
            <Text variant="label" color="textSecondary">
              {joinDetails([isRemoved && t('chat:card.removed'), formatSubtitle(restaurant)])}
            </Text>
            <HoursLine variant="label" summary={hours} details={priceAndDistance} />
          </View>
        </View>
        {saved?.note ? <NoteChip text={saved.note} numberOfLines={4} /> : null}
        {group && saved && <ResultActions group={group} restaurant={saved} />}
        <View style={styles.status}>
          <Icon
            icon={isPosted ? faCircleCheck : faEyeSlash}
            size={14}
            color={isPosted ? 'success' : 'text'}
          />
          <Text
            variant={isPosted ? 'caption' : 'captionStrong'}
            color={isPosted ? 'textSecondary' : 'text'}
            style={styles.statusText}
          >
            {t(isPosted ? 'posted' : 'notPosted')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  card: { borderWidth: 0, borderRadius: radii.sheet, boxShadow: shadows.floating },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
}));
