import type { TextStyle } from 'react-native';

export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screen: 16,
} as const;

export const radii = { sm: 8, control: 12, tile: 16, card: 20, sheet: 28, pill: 999 } as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.6 },
  pageTitle: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodySmall: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0px 6px 18px rgba(16, 24, 64, 0.07)',
  raised: '0px 1px 4px rgba(0, 0, 0, 0.14)',
  floating: '0px 6px 16px rgba(0, 0, 0, 0.22)',
  brand: '0px 6px 16px rgba(34, 92, 232, 0.35)',
} as const;
