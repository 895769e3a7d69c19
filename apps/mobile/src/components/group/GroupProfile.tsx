import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useGroupSubtitle } from '../../hooks/group/useGroupSubtitle';
import type { GroupPreviewResponse, GroupResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { GroupTile } from '../GroupTile';
import { Text } from '../Text';

export function GroupProfile({
  group,
}: {
  group: GroupResponse | GroupPreviewResponse;
}): ReactElement {
  const styles = useStyles();
  const subtitle = useGroupSubtitle(group);
  return (
    <View style={styles.profile}>
      <GroupTile groupId={group.id} size={72} />
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {group.name}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {subtitle}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  profile: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  name: { maxWidth: '100%', marginTop: spacing.sm },
}));
