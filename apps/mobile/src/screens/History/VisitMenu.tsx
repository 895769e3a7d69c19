import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/overlay/ActionSheet';
import { useRecordVisit } from '../../hooks/restaurant/useRecordVisit';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { VisitResponse } from '../../services/api/generatedApi';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';
import { VisitSheet } from './VisitSheet';

interface VisitMenuProps {
  groupId: string;
  visit: VisitResponse;
  isVisible: boolean;
  onClose(): void;
  onAddPhotos(): void;
}

/** Names who came. The visit of a removed restaurant has no actions. */
export function VisitMenu({
  groupId,
  visit,
  onAddPhotos,
  ...sheetProps
}: VisitMenuProps): ReactElement {
  const { t } = useTranslation(['history', 'restaurantDetail']);
  const navigation = useNavigation();
  const { formatDayLabel } = useDateFormatter();
  const { attendees, guestCount, restaurant, visitedOn } = visit;
  const isSaved = useRestaurant(groupId, restaurant.id) !== undefined;
  const { deleteVisit } = useRecordVisit(groupId, restaurant.id);
  const [isEditing, setIsEditing] = useState(false);

  const actions = [
    {
      label: t('openRestaurant'),
      icon: faUtensils,
      onPress: () =>
        navigation.navigate('RestaurantDetail', { groupId, restaurantId: restaurant.id }),
    },
    { label: t('addPhotos'), icon: faCamera, onPress: onAddPhotos },
    { label: t('editAttendees'), icon: faUserGroup, onPress: () => setIsEditing(true) },
    {
      label: t('remove'),
      icon: faTrash,
      isDestructive: true,
      onPress: () => void deleteVisit(visitedOn),
    },
  ];

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={getFullName(restaurant)}
        message={joinDetails([
          formatDayLabel(visitedOn),
          ...attendees.map(({ name }) => name),
          guestCount > 0 && t('guestCount', { count: guestCount }),
          !isSaved && t('restaurantDetail:removed.title'),
        ])}
        actions={isSaved ? actions : []}
      />
      <VisitSheet
        groupId={groupId}
        restaurant={restaurant}
        visit={visit}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
