import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  isMuted?: boolean;
}

/** The label of the enclosing control must state what is counted. */
export function CountBadge({ count, isMuted = false }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, isMuted && styles.muted]}>
      <Text variant="micro" color="onFill" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    backgroundColor: colors.badge,
    borderRadius: radii.pill,
  },
  muted: { backgroundColor: colors.mutedBadge },
  count: { fontWeight: '700' },
}));
