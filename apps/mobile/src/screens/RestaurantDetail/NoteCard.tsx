import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import { NoteSheet } from '../../components/restaurant/NoteSheet';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';

export function NoteCard({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { note } = restaurant;
  const title = joinDetails([
    t(note ? 'common:privateNote' : 'note.add'),
    t('common:onlyYouSeeIt'),
  ]);

  return (
    <>
      <PressableArea
        label={note ? `${t('note.edit')}: ${note}` : title}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        <View style={styles.heading}>
          <Icon icon={faLock} size={12} color="noteText" />
          <Text variant="captionStrong" color="noteText" style={styles.title}>
            {title}
          </Text>
          <Icon icon={note ? faPen : faPlus} size={14} color="noteText" />
        </View>
        {note && <Text variant="bodySmall">{note}</Text>}
      </PressableArea>
      <NoteSheet
        groupId={group.id}
        restaurant={isEditing ? restaurant : null}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.noteBackground,
    borderRadius: radii.tile,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
