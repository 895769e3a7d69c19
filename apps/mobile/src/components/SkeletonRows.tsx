import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { TILE_RADIUS_RATIO } from './IconTile';
import { Skeleton } from './Skeleton';

interface SkeletonRowsProps {
  rowCount?: number;
  tileSize?: number;
  /** Draws avatars instead of tiles. */
  isRound?: boolean;
}

export function SkeletonRows({
  rowCount = 5,
  tileSize = 56,
  isRound = false,
}: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tileRadius = tileSize * (isRound ? 0.5 : TILE_RADIUS_RATIO);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={tileSize} height={tileSize} radius={tileRadius} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '62%' : '46%'} height={14} />
            <Skeleton width={index % 2 === 0 ? '42%' : '32%'} height={11} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  list: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: spacing.screen },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomColor: colors.separator,
    borderBottomWidth: 1,
  },
  lines: { flex: 1, gap: 10 },
}));
