import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/useTheme';
import type { TileAppearance } from '../utils/tags';
import { Text } from './Text';

/** 20%, as the alpha digits of a hexadecimal color. */
const TINT_ALPHA = '33';
/** A lower line height clips an emoji on Android. */
const LINE_HEIGHT_RATIO = 1.3;

interface EmojiPictureProps extends TileAppearance {
  emojiSize: number;
  /** Must give the picture its size. */
  style: StyleProp<ViewStyle>;
}

/** A decorative emoji on a soft tint, which screen readers skip. */
export function EmojiPicture({ emoji, hue, emojiSize, style }: EmojiPictureProps): ReactElement {
  const [tint] = useTheme().gradients[hue];
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: tint + TINT_ALPHA }, style]}>
      <Text
        allowFontScaling={false}
        style={{ fontSize: emojiSize, lineHeight: Math.round(emojiSize * LINE_HEIGHT_RATIO) }}
      >
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center', justifyContent: 'center' } });
