import { createContext, useContext } from 'react';

import type { Theme } from './themes';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) {
    throw new Error('useTheme requires a ThemeProvider ancestor');
  }
  return theme;
}
