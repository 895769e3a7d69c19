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
import { RestaurantTile } from '../../components/RestaurantTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsRestaurantRemoved } from '../../hooks/restaurant/useIsRestaurantRemoved';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { useRestaurantFacts } from '../../hooks/restaurant/useRestaurantFacts';
import { useAreaAndTags } from '../../hooks/restaurant/useRestaurantSubtitle';
import { useTranslatedName } from '../../hooks/restaurant/useTranslatedName';
import type { MessageRestaurant } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';

/** In a shorter window, the buttons would cover the end of the full-size card. */
const MIN_REGULAR_CARD_WINDOW_HEIGHT = 800;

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
  const { t } = useTranslation(['pick', 'chat', 'common']);
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_CARD_WINDOW_HEIGHT;
  const formatAreaAndTags = useAreaAndTags(groupId);
  const saved = useRestaurant(groupId, snapshot.id);
  const restaurant = saved ?? snapshot;
  const isRemoved = useIsRestaurantRemoved(groupId, snapshot.id);
  const translatedName = useTranslatedName()(restaurant);
  const { hours, priceAndDistance } = useRestaurantFacts(groupId, saved);
  const rating = saved?.averageRating ?? null;
  useAnnouncement(
    t(isPosted ? 'announcement' : 'privateAnnouncement', { name: getFullName(snapshot) }),
  );

  return (
    <Card style={[styles.card, !isCompact && styles.regularHeight]}>
      <RestaurantTile restaurant={restaurant} size={isCompact ? 48 : 80} />
      <View style={styles.name}>
        <Text
          testID="picked-name"
          role="heading"
          variant={isCompact ? 'title' : 'pageTitle'}
          align="center"
        >
          {getFullName(restaurant)}
        </Text>
        {translatedName && <Text align="center">{translatedName}</Text>}
      </View>
      <View style={styles.details}>
        {rating !== null && <RatingSummary average={rating} variant="rowTitle" />}
        <Text variant="bodySmall" color="textSecondary" align="center" style={styles.shrink}>
          {joinDetails([
            isRemoved ? t('chat:card.removed') : rating === null && t('common:noRatings'),
            formatAreaAndTags(restaurant),
          ])}
        </Text>
      </View>
      <HoursLine summary={hours} details={priceAndDistance} />
      {saved?.note ? <NoteChip text={saved.note} numberOfLines={4} style={styles.note} /> : null}
      <View style={styles.details}>
        <Icon
          icon={isPosted ? faCircleCheck : faEyeSlash}
          size={14}
          color={isPosted ? 'success' : 'text'}
        />
        <Text
          variant={isPosted ? 'caption' : 'captionStrong'}
          color={isPosted ? 'textSecondary' : 'text'}
          align="center"
          style={styles.shrink}
        >
          {t(isPosted ? 'posted' : 'notPosted')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  regularHeight: { gap: spacing.md, paddingVertical: spacing.xxl },
  name: { alignSelf: 'stretch' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  note: { alignSelf: 'center' },
}));
