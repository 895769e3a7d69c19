import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  warning: { fill: 'noteBackground', content: 'noteText' },
  success: { fill: 'successTint', content: 'successText' },
} as const;

interface StatusPillProps {
  label: string;
  icon?: IconDefinition;
  tone?: keyof typeof TONES;
}

export function StatusPill({ label, icon, tone = 'warning' }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={14} color={content} />}
      <Text variant="captionStrong" color={content} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
}));
