import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { useTheme } from '../theme/useTheme';
import { navigationRef } from './navigationRef';

export function NavigationProvider({ children }: PropsWithChildren): ReactElement {
  const { colorScheme, colors } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.badge,
      },
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
