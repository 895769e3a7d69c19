import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/tokens';

export function HistorySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton width={96} height={14} />
      <Skeleton height={240} radius={radii.card} />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={76} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md, padding: spacing.screen } });
