import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { StarInput } from '../../components/form/StarInput';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RestaurantTile } from '../../components/RestaurantTile';
import { Text } from '../../components/Text';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { useVisiblePhotos } from '../../hooks/safety/useVisiblePhotos';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { VisitResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectGalleryUploads } from '../../store/outboxSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import type { VisitActions } from './useVisitActions';
import { VisitCollage } from './VisitCollage';

const MAX_AVATAR_COUNT = 3;

interface VisitCardProps extends VisitActions {
  groupId: string;
  visit: VisitResponse;
}

export const VisitCard = memo(function VisitCard({
  groupId,
  visit,
  onOpenMenu,
  onOpenPhoto,
  onAddPhotos,
  onRate,
}: VisitCardProps): ReactElement {
  const { t } = useTranslation(['history', 'restaurantDetail']);
  const styles = useStyles();
  const { formatDayLabel } = useDateFormatter();
  const { attendees, choiceMethod, restaurant, visitedOn } = visit;
  const photos = useVisiblePhotos(visit.photos);
  const saved = useRestaurant(groupId, restaurant.id);
  const uploads = useAppSelector(selectGalleryUploads).filter(
    (upload) => upload.restaurantId === restaurant.id && upload.visitedOn === visitedOn,
  );

  const name = getFullName(restaurant);
  const hasPhotos = photos.length > 0;
  const headcount = attendees.length + visit.guestCount;
  const day = formatDayLabel(visitedOn);
  const choice = choiceMethod && preventLineBreaks(t(`choice.${choiceMethod}`));
  const attendance = headcount > 0 && preventLineBreaks(t('headcount', { headcount }));
  const summary = joinDetails([day, attendance, choice]);

  return (
    <Card isPadded={false}>
      {(hasPhotos || uploads.length > 0) && (
        <VisitCollage photos={photos} uploads={uploads} onOpen={(key) => onOpenPhoto(visit, key)} />
      )}
      <ListRow
        title={name}
        subtitle={hasPhotos ? joinDetails([day, choice]) : summary}
        label={`${name}, ${summary}`}
        leading={!hasPhotos && <RestaurantTile restaurant={saved ?? restaurant} size={52} />}
        trailing={
          hasPhotos && (
            <AvatarStack people={attendees.slice(0, MAX_AVATAR_COUNT)} totalCount={headcount} />
          )
        }
        action={
          !hasPhotos &&
          saved && (
            <IconButton
              icon={faCamera}
              label={t('addPhotosTo', { name })}
              variant="accent"
              onPress={() => onAddPhotos(visit)}
            />
          )
        }
        onPress={() => onOpenMenu(visit)}
      />
      {visit.isRatingInvited && saved && (
        <View style={styles.rating}>
          <Text variant="bodySmall">{t('restaurantDetail:visits.invitation')}</Text>
          <StarInput
            label={`${t('restaurantDetail:reviews.own')}: ${name}`}
            value={null}
            starSize={28}
            onChange={(rating) => onRate(visit, rating)}
            style={styles.stars}
          />
        </View>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  // The stars are 8 points smaller than their touch targets on each side.
  stars: { marginHorizontal: -spacing.sm },
}));
