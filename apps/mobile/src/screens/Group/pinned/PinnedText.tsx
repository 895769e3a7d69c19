import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';

export const PINNED_TILE_SIZE = 38;
/** The bar takes its height from the tab below it. */
const MAX_TEXT_SCALE = 1.3;

interface PinnedTextProps {
  tile: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function PinnedText({ tile, title, subtitle, onPress }: PinnedTextProps): ReactElement {
  return (
    <PressableArea
      label={joinDetails([title, subtitle])}
      onPress={() => onPress()}
      style={styles.row}
    >
      {tile}
      <View style={styles.texts}>
        <Text variant="labelStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {subtitle}
        </Text>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.sm },
  texts: { flex: 1 },
});
