import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { Text } from '../../../components/Text';
import type { Reaction } from '../../../services/api/generatedApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { groupReactions } from './groupReactions';

const PILL_HEIGHT = 26;
const BUBBLE_OVERLAP = 6;

interface ReactionPillsProps {
  reactions: Reaction[];
  isOwnMessage: boolean;
  onPress(): void;
}

/** The pills form one control, because each is too small for a thumb. */
export function ReactionPills({
  reactions,
  isOwnMessage,
  onPress,
}: ReactionPillsProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const userId = useAppSelector(selectUserId);
  const groups = groupReactions(reactions, 'emoji');
  const counts = groups.map((group) => `${group[0].emoji} ${group.length}`);

  return (
    <PressableArea
      label={t('reactions.summary', { counts: counts.join(', ') })}
      onPress={() => onPress()}
      style={[styles.pills, isOwnMessage ? styles.own : styles.received]}
    >
      {groups.map((group, index) => {
        const isSelected = group.some((reaction) => reaction.userId === userId);
        return (
          <View key={group[0].emoji} style={[styles.pill, isSelected && styles.selected]}>
            <Text
              variant="captionStrong"
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {counts[index]}
            </Text>
          </View>
        );
      })}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  pills: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: -BUBBLE_OVERLAP,
    paddingHorizontal: spacing.xs,
    paddingBottom: MIN_TOUCH_SIZE - PILL_HEIGHT,
  },
  // The margins let the next row overlap the padding, which only enlarges the touch target.
  own: { justifyContent: 'flex-end', marginBottom: PILL_HEIGHT - MIN_TOUCH_SIZE },
  received: { marginBottom: -spacing.sm },
  pill: {
    minHeight: PILL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
}));
