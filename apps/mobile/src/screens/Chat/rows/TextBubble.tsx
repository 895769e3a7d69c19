import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { BubblePressable } from './BubblePressable';
import { useBubbleStyles } from './bubbleStyles';
import { splitLinks } from './links';

interface TextBubbleProps {
  text: string;
  isOwn: boolean;
  onLinkPress(url: string): void;
  onLongPress(): void;
}

export function TextBubble({
  text,
  isOwn,
  onLinkPress,
  onLongPress,
}: TextBubbleProps): ReactElement {
  const bubbleStyles = useBubbleStyles();
  const segments = useMemo(() => splitLinks(text), [text]);

  return (
    <BubblePressable
      role="article"
      label={text}
      onLongPress={onLongPress}
      style={[isOwn ? bubbleStyles.own : bubbleStyles.received, bubbleStyles.padded]}
    >
      <Text color={isOwn ? 'onFill' : 'text'}>
        {segments.map(({ text: segmentText, url }, index) =>
          url === null ? (
            segmentText
          ) : (
            <Text
              key={index}
              role="link"
              color={isOwn ? 'onFill' : 'primary'}
              onPress={() => onLinkPress(url)}
              onLongPress={onLongPress}
              style={styles.link}
            >
              {segmentText}
            </Text>
          ),
        )}
      </Text>
    </BubblePressable>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
