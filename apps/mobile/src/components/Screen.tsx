import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';

export interface ScreenProps {
  /** `grouped` lies behind cards. */
  background?: 'plain' | 'grouped';
  /** The vertical safe-area edges to pad. Omit `bottom` where a list scrolls under it. */
  edges?: readonly Edge[];
  /** Drawn behind the content and the safe areas. */
  backdrop?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  background = 'plain',
  edges = ['top', 'bottom'],
  backdrop,
  style,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles[background], padding, style]}>
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plain: { flex: 1, backgroundColor: colors.background },
  grouped: { flex: 1, backgroundColor: colors.groupedBackground },
}));
