import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { Mention } from '../../../services/api/generatedApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { splitMentions, type MessageSegment } from '../mentions/splitMentions';
import { BubblePressable } from './BubblePressable';
import { useBubbleStyles } from './bubbleStyles';

interface TextBubbleProps {
  text: string;
  mentions?: Mention[];
  /** Shown inside the bubble, above the text. */
  quote?: ReactNode;
  isOwn: boolean;
  onLinkPress(url: string): void;
  onLongPress(): void;
}

export function TextBubble({
  text,
  mentions,
  quote,
  isOwn,
  onLinkPress,
  onLongPress,
}: TextBubbleProps): ReactElement {
  const bubbleStyles = useBubbleStyles();
  const styles = useStyles();
  const userId = useAppSelector(selectUserId);
  const segments = useMemo(() => splitMentions(text, mentions), [text, mentions]);
  const fillStyle = isOwn ? bubbleStyles.own : bubbleStyles.received;
  const accentColor = isOwn ? 'onFill' : 'primary';

  function renderSegment({ text: part, url, userIds }: MessageSegment, index: number): ReactNode {
    if (userIds) {
      const isReader = !isOwn && userIds.some((id) => id === userId);
      return (
        <Text key={index} color={accentColor} style={[styles.mention, isReader && styles.reader]}>
          {part}
        </Text>
      );
    }
    if (url === null) return part;
    return (
      <Text
        key={index}
        role="link"
        color={accentColor}
        onPress={() => onLinkPress(url)}
        onLongPress={onLongPress}
        style={styles.link}
      >
        {part}
      </Text>
    );
  }

  const body = (
    <BubblePressable
      role="article"
      label={text}
      onLongPress={onLongPress}
      style={[bubbleStyles.padded, quote ? styles.afterQuote : fillStyle]}
    >
      <Text color={isOwn ? 'onFill' : 'text'}>{segments.map(renderSegment)}</Text>
    </BubblePressable>
  );
  if (!quote) return body;
  // The quote is a sibling, because a screen reader cannot reach a control inside another.
  return (
    <View style={[fillStyle, styles.frame]}>
      {quote}
      {body}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { maxWidth: '100%' },
  afterQuote: { paddingTop: 6 },
  link: { textDecorationLine: 'underline' },
  mention: { fontWeight: '600' },
  reader: { backgroundColor: colors.primaryTint },
}));
