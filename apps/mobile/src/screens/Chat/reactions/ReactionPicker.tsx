import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import type { ReactionEmoji } from '../../../services/api/generatedApi';
import { messagesApi } from '../../../services/api/messagesApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import type { BubbleMessage } from '../rows/MessageBubble';

const EMOJI_ROWS: ReactionEmoji[][] = [
  ['👍', '❤️', '😂', '😋', '😮', '😢'],
  ['🙏', '🎉', '🔥', '🍜', '🍻', '👀'],
];

interface ReactionPickerProps {
  message: BubbleMessage;
  onPicked(): void;
}

/** A tap adds the user's reaction, or removes it. */
export function ReactionPicker({ message, onPicked }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const userId = useAppSelector(selectUserId);

  function setReaction(emoji: ReactionEmoji, isSelected: boolean): void {
    onPicked();
    const { groupId, id: messageId } = message;
    const arg = { groupId, messageId, setReactionRequest: { emoji, isSelected } };
    dispatch(messagesApi.endpoints.setReaction.initiate(arg, { track: false }))
      .unwrap()
      .catch(showErrorToast);
  }

  function renderEmoji(emoji: ReactionEmoji): ReactElement {
    const isSelected = Boolean(
      message.reactions?.some((reaction) => reaction.emoji === emoji && reaction.userId === userId),
    );
    return (
      <PressableArea
        key={emoji}
        role="checkbox"
        label={emoji}
        aria-checked={isSelected}
        isRepeatable={false}
        onPress={() => setReaction(emoji, !isSelected)}
        style={[styles.emoji, isSelected && styles.selected]}
      >
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          {emoji}
        </Text>
      </PressableArea>
    );
  }

  return (
    <View role="group" aria-label={t('reactions.add')} style={styles.picker}>
      {EMOJI_ROWS.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(renderEmoji)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  picker: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  emoji: {
    width: '14.5%',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 56,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
