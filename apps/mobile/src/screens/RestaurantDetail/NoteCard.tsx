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
  const prompt = joinDetails([t('note.add'), t('common:onlyYouSeeIt')]);

  return (
    <>
      <PressableArea
        label={note ? `${t('note.edit')}: ${note}` : prompt}
        accessibilityHint={t('common:privateNote')}
        onPress={() => setIsEditing(true)}
        style={styles.target}
      >
        <View style={styles.chip}>
          <Icon icon={faLock} size={12} color="noteText" />
          <Text variant={note ? 'label' : 'caption'} color="noteText" style={styles.text}>
            {note ?? prompt}
          </Text>
          <Icon icon={note ? faPen : faPlus} size={12} color="noteText" />
        </View>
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
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    paddingVertical: 6,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: colors.noteBackground,
    borderRadius: radii.control,
  },
  text: { flexShrink: 1 },
}));
