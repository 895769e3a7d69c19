import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Separator } from '../../components/Separator';
import { Skeleton } from '../../components/Skeleton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

const CARD_COUNT = 3;

export function GroupsSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <Skeleton width={52} height={52} radius={radii.tile} />
            <View style={styles.texts}>
              <Skeleton width="60%" height={18} />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
          <Separator />
          <Skeleton width="70%" height={16} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
}));
