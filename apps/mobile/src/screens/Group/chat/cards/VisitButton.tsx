import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { useRecordVisit } from '../../../../hooks/useRecordVisit';
import { createThemedStyles } from '../../../../theme/createThemedStyles';

interface VisitButtonProps {
  groupId: string;
  restaurantId: string;
}

/** "We went here". Once any member has recorded today's visit, it invites a rating instead. */
export function VisitButton({ groupId, restaurantId }: VisitButtonProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const styles = useStyles();
  const navigation = useNavigation();
  const { recordVisit, isRecording, isVisitedToday } = useRecordVisit(groupId, restaurantId);

  function openRating(): void {
    navigation.navigate('RestaurantDetail', { groupId, restaurantId, isRating: true });
  }

  return (
    <Button
      label={t(isVisitedToday ? 'visits.rate' : 'visits.record')}
      icon={isVisitedToday ? faStar : faUtensils}
      variant="text"
      size="small"
      isLoading={isRecording}
      onPress={isVisitedToday ? openRating : () => recordVisit()}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { borderTopWidth: 1, borderTopColor: colors.separator },
}));
