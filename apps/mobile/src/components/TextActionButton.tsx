import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

export interface TextAction {
  label: string;
  onPress(): void;
}

interface TextActionButtonProps extends TextAction {
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The action at the end of an alert or a toast, in the color of that message. */
export function TextActionButton({
  label,
  onPress,
  color,
  style,
}: TextActionButtonProps): ReactElement {
  return (
    <PressableArea label={label} onPress={() => onPress()} style={[styles.target, style]}>
      <Text variant="labelStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  label: { fontWeight: '700' },
});
