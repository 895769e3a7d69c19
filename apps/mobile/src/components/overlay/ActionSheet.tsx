import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';
import type { ModalProps } from './ModalOverlay';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  onPress(): void;
  icon?: IconDefinition;
  isDestructive?: boolean;
  /** Set it on every action to present a single choice. */
  isSelected?: boolean;
}

interface ActionSheetProps extends ModalProps {
  actions: readonly SheetAction[];
}

/** Shows `children` above the actions. Calls `onClose`, then the `onPress` of the chosen action. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('cancel')} variant="neutral" onPress={sheetProps.onClose} />}
    >
      {children}
      <View>
        {actions.map((action, index) => (
          <ActionRow
            key={index}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

function ActionRow({
  label,
  onPress,
  icon,
  isDestructive = false,
  isSelected,
}: SheetAction): ReactElement {
  const styles = useStyles();
  return (
    <PressableArea
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon icon={icon} size={20} color={isDestructive ? 'error' : 'primary'} />}
      <Text
        variant={isSelected ? 'rowTitle' : 'body'}
        color={isDestructive ? 'error' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && <Icon icon={faCheck} size={18} color="primary" />}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
}));
