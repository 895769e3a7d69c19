import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { ElevatedThemeProvider } from '../theme/ElevatedThemeProvider';
import { PressableArea } from './PressableArea';

type CardProps = {
  variant?: 'raised' | 'outlined' | 'dashed';
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress(): void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({
  variant = 'raised',
  isPadded = true,
  style,
  children,
  onPress,
  label,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    isPadded ? styles.padded : styles.clipped,
    style,
  ];
  const content = <ElevatedThemeProvider>{children}</ElevatedThemeProvider>;

  if (onPress === undefined) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <PressableArea label={label} onPress={() => onPress()} style={cardStyle}>
      {content}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, borderWidth: 1 },
  raised: { borderColor: colors.cardBorder, boxShadow: shadows.card },
  outlined: { borderColor: colors.border },
  dashed: { borderColor: colors.border, borderStyle: 'dashed' },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
