import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { NoteChip } from '../../components/NoteChip';
import { RatingSummary } from '../../components/RatingSummary';
import { RestaurantTile } from '../../components/RestaurantTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRestaurant } from '../../hooks/useRestaurant';
import { useRestaurantSubtitle } from '../../hooks/useRestaurantSubtitle';
import type { MessageRestaurant } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';

interface ResultCardProps {
  groupId: string;
  /** The pick message's copy. The note and the rating come from the user's restaurant list. */
  restaurant: MessageRestaurant;
}

export function ResultCard({ groupId, restaurant: snapshot }: ResultCardProps): ReactElement {
  const { t } = useTranslation(['pick', 'common']);
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const saved = useRestaurant(groupId, snapshot.id);
  const restaurant = saved ?? snapshot;
  const rating = saved?.averageRating ?? null;
  useAnnouncement(t('announcement', { name: getFullName(snapshot) }));

  return (
    <Card style={[styles.card, !isShortScreen && styles.regularHeight]}>
      <RestaurantTile restaurant={restaurant} size={isShortScreen ? 48 : 80} />
      <Text
        testID="picked-name"
        role="heading"
        variant={isShortScreen ? 'title' : 'pageTitle'}
        align="center"
        style={styles.name}
      >
        {getFullName(restaurant)}
      </Text>
      <View style={styles.details}>
        {rating !== null && <RatingSummary average={rating} variant="rowTitle" />}
        <Text variant="bodySmall" color="textSecondary" align="center" style={styles.shrink}>
          {joinDetails([rating === null && t('common:noRatings'), formatSubtitle(restaurant)])}
        </Text>
      </View>
      {saved?.note ? <NoteChip text={saved.note} numberOfLines={4} style={styles.note} /> : null}
      <View style={styles.details}>
        <Icon icon={faCircleCheck} size={14} color="success" />
        <Text variant="caption" color="textSecondary">
          {t('posted')}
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
