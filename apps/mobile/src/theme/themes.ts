import {
  type AvatarColors,
  type Colors,
  darkAvatarColors,
  darkColors,
  darkElevatedColors,
  gradients,
  lightAvatarColors,
  lightColors,
} from './colors';
import { radii, shadows, spacing, typography } from './tokens';

export type ColorScheme = 'light' | 'dark';

const sharedTokens = { gradients, radii, shadows, spacing, typography };

export type Theme = typeof sharedTokens & {
  colorScheme: ColorScheme;
  colors: Colors;
  avatarColors: AvatarColors;
};

export const themes: Record<ColorScheme, Theme> = {
  light: {
    ...sharedTokens,
    colorScheme: 'light',
    colors: lightColors,
    avatarColors: lightAvatarColors,
  },
  dark: {
    ...sharedTokens,
    colorScheme: 'dark',
    colors: darkColors,
    avatarColors: darkAvatarColors,
  },
};

/** The themes for the content of a card, sheet or dialog. */
export const elevatedThemes: Record<ColorScheme, Theme> = {
  light: themes.light,
  dark: { ...themes.dark, colors: darkElevatedColors },
};
