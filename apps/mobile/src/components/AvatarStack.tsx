import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Avatar } from './Avatar';
import { Text } from './Text';

const AVATAR_SIZE = 28;
const OVERLAP = 8;

interface AvatarStackProps {
  people: { id: string; name: string }[];
  /** Those beyond `people` show as a number. */
  totalCount: number;
}

export function AvatarStack({ people, totalCount }: AvatarStackProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {people.map(({ id, name }) => (
        <View key={id} style={styles.ring}>
          <Avatar id={id} name={name} size={AVATAR_SIZE} />
        </View>
      ))}
      {totalCount > people.length && (
        <View style={styles.ring}>
          <View style={styles.remainder}>
            <Text variant="micro" allowFontScaling={false} style={styles.count}>
              {`+${totalCount - people.length}`}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP },
  ring: {
    marginLeft: -OVERLAP,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  remainder: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  count: { fontWeight: '700' },
}));
