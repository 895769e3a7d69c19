import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsShortScreen } from '../hooks/device/useIsShortScreen';
import type { Hue } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import { BrandIllustration } from './BrandIllustration';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the brand illustration. */
  icon?: IconDefinition;
  hue?: Hue;
  style?: StyleProp<ViewStyle>;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** Grows and centers its content. It does not scroll. */
export function EmptyState({
  title,
  message,
  icon,
  hue = 'blue',
  style,
  children,
}: EmptyStateProps): ReactElement {
  const { avatarColors } = useTheme();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.container, isShortScreen && styles.compactContainer, style]}>
      {icon ? (
        <View
          style={[
            styles.iconBackground,
            isShortScreen && styles.compactIconBackground,
            { backgroundColor: avatarColors[hue].background },
          ]}
        >
          <IconTile icon={icon} hue={hue} size={isShortScreen ? 48 : 64} />
        </View>
      ) : (
        <BrandIllustration scale={isShortScreen ? 0.55 : 1} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  compactContainer: { gap: spacing.md, paddingVertical: spacing.sm },
  compactIconBackground: { padding: spacing.lg },
  iconBackground: { padding: spacing.xxl, borderRadius: radii.pill },
  texts: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: { width: '100%', maxWidth: 320, gap: 10 },
}));
