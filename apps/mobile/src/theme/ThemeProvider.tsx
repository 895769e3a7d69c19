import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themes } from './themes';
import { ThemeContext } from './useTheme';

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemColorScheme : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
