import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { VisitDaySheet } from '../../../components/restaurant/VisitDaySheet';
import { useRecordVisit } from '../../../hooks/restaurant/useRecordVisit';
import type { RestaurantResponse } from '../../../services/api/generatedApi';
import { useListReviewsQuery } from '../../../services/api/restaurantsApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { formatLocalDate, getLocalDate } from '../../../utils/dates';

interface VisitButtonProps {
  groupId: string;
  restaurant: RestaurantResponse;
  pickedAt: string;
}

/** "We went here". Once any member has recorded a visit since the pick, it invites or shows a rating. */
export function VisitButton({ groupId, restaurant, pickedAt }: VisitButtonProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: restaurantId, lastVisitedOn } = restaurant;
  const { recordVisit, isRecording } = useRecordVisit(groupId, restaurantId, 'dice');
  const [isChoosingDay, setIsChoosingDay] = useState(false);

  const pickedOn = formatLocalDate(pickedAt);
  const isVisited = lastVisitedOn !== null && lastVisitedOn >= pickedOn;
  const reviews = useListReviewsQuery({ groupId, restaurantId }, { skip: !isVisited });
  const rating = reviews.currentData?.ownReview?.rating;
  const ratingLabel = rating ? t('visits.ownRating', { rating }) : t('visits.rate');

  function handlePress(): void {
    if (isVisited)
      navigation.navigate('RestaurantDetail', { groupId, restaurantId, isRating: !rating });
    else if (pickedOn < getLocalDate()) setIsChoosingDay(true);
    else recordVisit();
  }

  return (
    <>
      <Button
        label={isVisited ? ratingLabel : t('visits.record')}
        icon={isVisited ? faStar : faUtensils}
        variant="text"
        size="small"
        isLoading={isRecording || reviews.isLoading}
        onPress={handlePress}
        style={styles.button}
      />
      <VisitDaySheet
        isVisible={isChoosingDay}
        selectedDates={[]}
        earliestDate={pickedOn}
        onSelect={recordVisit}
        onClose={() => setIsChoosingDay(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { borderTopWidth: 1, borderTopColor: colors.separator },
}));
