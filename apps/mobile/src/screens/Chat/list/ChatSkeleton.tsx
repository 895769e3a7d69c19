import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton } from '../../../components/Skeleton';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AVATAR_SIZE, BUBBLE_RADIUS } from '../rows/bubbleStyles';

const BUBBLES = [
  { isOwn: false, width: '48%', height: 40 },
  { isOwn: false, width: '68%', height: 62 },
  { isOwn: true, width: '56%', height: 40 },
  { isOwn: false, width: '40%', height: 40 },
  { isOwn: true, width: '66%', height: 62 },
  { isOwn: false, width: '58%', height: 40 },
] as const;

export function ChatSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, { marginBottom: bottom }]}
    >
      {BUBBLES.map(({ isOwn, width, height }, index) => (
        <View key={index} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE} />}
          <Skeleton width={width} height={height} radius={BUBBLE_RADIUS} />
        </View>
      ))}
      <Skeleton height={44} radius={BUBBLE_RADIUS} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.xl,
    padding: spacing.screen,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownRow: { justifyContent: 'flex-end' },
}));
