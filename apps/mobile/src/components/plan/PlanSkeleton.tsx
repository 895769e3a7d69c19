import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Skeleton } from '../Skeleton';
import { SkeletonRows } from '../SkeletonRows';

export function PlanSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <Skeleton height={110} radius={radii.card} />
        <Skeleton width="50%" height={18} />
        <Skeleton width="70%" height={28} />
        <Skeleton height={44} radius={radii.control} />
      </View>
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.md, padding: spacing.screen } });
