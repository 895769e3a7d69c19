import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { Quote } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { BubblePressable } from '../rows/BubblePressable';
import { BUBBLE_RADIUS, useBubbleStyles } from '../rows/bubbleStyles';
import { useQuoteText } from './useQuoteText';

const QUOTE_INSET = 5;

interface QuoteBoxProps {
  quote?: Quote;
  isOwn: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function QuoteBox({ quote, isOwn, ...pressProps }: QuoteBoxProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { sender, text } = useQuoteText(quote);
  return (
    <BubblePressable
      {...pressProps}
      label={t('reply.quote', { sender, text })}
      accessibilityHint={t('reply.quoteHint')}
      style={[styles.box, isOwn ? styles.own : styles.received]}
    >
      <Text variant="captionStrong" color={isOwn ? 'onFill' : 'primary'} numberOfLines={1}>
        {sender}
      </Text>
      <Text variant="caption" color={isOwn ? 'onFill' : 'textSecondary'} numberOfLines={2}>
        {text}
      </Text>
    </BubblePressable>
  );
}

/** A quote in a bubble of its own, above the photos that answer it. */
export function QuoteBubble(props: QuoteBoxProps): ReactElement {
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  return (
    <View style={[props.isOwn ? bubbleStyles.own : bubbleStyles.received, styles.bubble]}>
      <QuoteBox {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minWidth: 120,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: QUOTE_INSET,
    marginTop: QUOTE_INSET,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: BUBBLE_RADIUS - QUOTE_INSET,
  },
  bubble: { maxWidth: '100%', marginBottom: 3, paddingBottom: QUOTE_INSET },
  own: { backgroundColor: colors.onGradientFill },
  received: { backgroundColor: colors.background },
}));
