import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';

import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';

interface FactRowProps {
  icon: IconDefinition;
  text: string;
  /** Names the value for a screen reader. A row without it is an action, in the primary color. */
  name?: string;
  hasMenu?: boolean;
  onPress(): void;
}

export function FactRow({ icon, text, name, hasMenu, onPress }: FactRowProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableArea
      label={name ? `${name}: ${text}` : text}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon icon={icon} size={15} color={name ? 'textSecondary' : 'primary'} />
      <Text variant="bodySmall" color={name ? 'text' : 'primary'} style={styles.text}>
        {text}
      </Text>
      {hasMenu && <Icon icon={faChevronRight} size={13} color="textSecondary" />}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
