import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Skeleton } from '../Skeleton';

/** The shape of a map above a name and an address. */
export function RestaurantSkeleton({ isInset = true }: { isInset?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, isInset && styles.inset]}
    >
      <Skeleton height={140} radius={20} />
      <Skeleton width="60%" height={24} />
      <Skeleton width="85%" height={14} />
      <Skeleton height={48} radius={12} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  skeleton: { gap: spacing.md },
  inset: { padding: spacing.screen },
}));
