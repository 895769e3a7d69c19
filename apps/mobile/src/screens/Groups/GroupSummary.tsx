import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GroupTile } from '../../components/GroupTile';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface GroupSummaryProps {
  group: { id: string; name: string };
  subtitle: string;
  trailing?: ReactNode;
}

export function GroupSummary({ group, subtitle, trailing }: GroupSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <GroupTile groupId={group.id} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {group.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
