import { StyleSheet } from 'react-native';

import type { Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook for the style sheet of the current theme. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (styles === undefined) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
