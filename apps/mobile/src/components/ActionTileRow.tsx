import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { DISABLED_OPACITY } from '../theme/tokens';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

/** Four labels must fit across the narrowest phone. */
const MAX_LABEL_SCALE = 1.2;

export interface TileAction {
  label: string;
  icon: IconDefinition;
  isLoading?: boolean;
  onPress: () => void;
}

export function ActionTileRow({ actions }: { actions: TileAction[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, isLoading, onPress }) => (
        <PressableArea
          key={label}
          label={label}
          isDisabled={isLoading}
          aria-busy={isLoading}
          onPress={() => onPress()}
          style={[styles.tile, isLoading && styles.loading]}
        >
          <Icon icon={icon} size={17} color="primary" />
          <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {label}
          </Text>
        </PressableArea>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.control,
  },
  loading: { opacity: DISABLED_OPACITY },
}));
