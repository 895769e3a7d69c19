import { BlurView } from 'expo-blur';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface TabBarBackgroundProps {
  /** Android blurs only this view, which must not contain the tab bar. */
  blurTarget: RefObject<View | null>;
}

export function TabBarBackground({ blurTarget }: TabBarBackgroundProps): ReactElement {
  const { colorScheme, colors } = useTheme();
  return (
    <BlurView
      blurMethod="dimezisBlurViewSdk31Plus"
      blurTarget={blurTarget}
      intensity={80}
      tint={colorScheme}
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.tabBar }]} />
    </BlurView>
  );
}
