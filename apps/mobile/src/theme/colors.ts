export const lightColors = {
  background: '#FFFFFF',
  groupedBackground: '#F6F7FA',
  card: '#FFFFFF',
  /** Inputs, chips and received messages. */
  surface: '#F2F3F6',
  text: '#0B0B0F',
  textSecondary: '#63666E',
  border: '#E0E1E6',
  separator: '#E9EAEE',
  cardBorder: '#EEEFF3',
  /** Text and icons. Use `primaryFill` under `onFill` text. */
  primary: '#0A66E4',
  primaryFill: '#0A6CF0',
  primaryTint: '#E9F2FF',
  onFill: '#FFFFFF',
  error: '#C81E15',
  errorTint: '#FDECEB',
  badge: '#D9261C',
  mutedBadge: '#70737B',
  /** Icons and switches. Use `successText` for text. */
  success: '#2DB552',
  successText: '#17702F',
  successTint: '#E3F6E8',
  rating: '#FFB400',
  ratingOutline: '#B87A00',
  noteText: '#7A5200',
  noteBackground: '#FFF5DB',
  inverseSurface: '#2C2C2E',
  inverseAccent: '#8CC2FF',
  backdrop: '#00000073',
  pressedOverlay: '#0B0B0F0F',
  selectedSegment: '#FFFFFF',
  /** Darkens the gradient: a lighter fill would put `onFill` text below 4.5:1. */
  onGradientFill: '#0B0B4538',
  onGradientAccent: '#3D3AC4',
  voteBar: '#DDEBFF',
  tabBar: '#FFFFFFD9',
  qrForeground: '#1B1A4B',
  qrBackground: '#FFFFFF',
  mediaBackground: '#000000',
  mediaOverlay: '#00000099',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  groupedBackground: '#000000',
  card: '#1C1C1E',
  surface: '#1C1C1E',
  text: '#FFFFFF',
  textSecondary: '#ABABAB',
  border: '#38383A',
  separator: '#2C2C2E',
  cardBorder: '#2C2C2E',
  primary: '#4DA3FF',
  primaryTint: '#0A84FF2B',
  error: '#FF6961',
  errorTint: '#FF453A26',
  success: '#32D74B',
  successText: '#5BE06F',
  successTint: '#32D74B24',
  ratingOutline: '#FFB400',
  noteText: '#FFD479',
  noteBackground: '#FFB40024',
  inverseSurface: '#3A3A3C',
  backdrop: '#000000A6',
  pressedOverlay: '#FFFFFF1A',
  selectedSegment: '#48484A',
  voteBar: '#18304E',
  tabBar: '#000000CC',
};

/** In dark mode `card` equals `surface`, so a control on a card needs a lighter fill. */
export const darkElevatedColors: Colors = {
  ...darkColors,
  surface: '#2C2C2E',
  separator: '#38383A',
};

export const HUES = ['orange', 'red', 'teal', 'green', 'purple', 'pink', 'blue', 'brown'] as const;
export type Hue = (typeof HUES)[number];

export type GradientColors = readonly [from: string, to: string];

export const gradients: Record<Hue | 'brand' | 'pick' | 'scrim', GradientColors> = {
  brand: ['#0A6CF0', '#5856D6'],
  pick: ['#0A6CF0', '#5145D4'],
  scrim: ['#0000008C', '#00000000'],
  orange: ['#FFB340', '#FF7A1A'],
  red: ['#FF7B6B', '#F0383B'],
  teal: ['#4FD1C5', '#0E9F9A'],
  green: ['#6BD67A', '#22A447'],
  purple: ['#A78BFA', '#6D4FE0'],
  pink: ['#FF8FB5', '#EC4586'],
  blue: ['#5AB0FF', '#0A6CF0'],
  brown: ['#D2A373', '#9A6638'],
};

/** The die and its confetti lie on the `pick` gradient in both color schemes. */
export const dieColors = {
  lit: '#FFFFFF',
  shaded: '#B4BAF0',
  pip: '#3D3AC4',
  singlePip: '#F0383B',
  shadow: '#14105C',
};

export const confettiColors = ['#FFD34D', '#FF8FB5', '#7FF0DF', '#FFFFFF', '#FFA552'];

export type AvatarColors = Record<Hue, { background: string; text: string }>;

export const lightAvatarColors: AvatarColors = {
  orange: { background: '#FFE9CC', text: '#9A4A00' },
  red: { background: '#FFDDD9', text: '#A8231C' },
  teal: { background: '#CFF3EF', text: '#08665F' },
  green: { background: '#D8F4DC', text: '#17702F' },
  purple: { background: '#E7DFFF', text: '#4F35B0' },
  pink: { background: '#FFDFEB', text: '#A8245A' },
  blue: { background: '#D4E9FF', text: '#0A4FB0' },
  brown: { background: '#F1E2D2', text: '#75481F' },
};

export const darkAvatarColors: AvatarColors = {
  orange: { background: '#4A2C0A', text: '#FFC680' },
  red: { background: '#4F1D1A', text: '#FFABA3' },
  teal: { background: '#0D3D3A', text: '#7FE3D9' },
  green: { background: '#153D1F', text: '#8FE39C' },
  purple: { background: '#32265E', text: '#C9B8FF' },
  pink: { background: '#4F1B32', text: '#FFABC8' },
  blue: { background: '#12325C', text: '#9CCBFF' },
  brown: { background: '#40301F', text: '#E6C39E' },
};
