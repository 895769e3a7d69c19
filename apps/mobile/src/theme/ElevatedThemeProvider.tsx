import type { ReactElement, ReactNode } from 'react';

import { elevatedThemes } from './themes';
import { ThemeContext, useTheme } from './useTheme';

/** Wraps content that is drawn on the `card` color, so that `surface` stays distinct from it. */
export function ElevatedThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { colorScheme } = useTheme();
  return <ThemeContext value={elevatedThemes[colorScheme]}>{children}</ThemeContext>;
}
