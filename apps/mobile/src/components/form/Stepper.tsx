import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

interface StepperProps {
  label: string;
  value: number;
  limits: { minimum: number; maximum: number };
  onChange(value: number): void;
}

export function Stepper({ label, value, limits, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderButton(step: 1 | -1): ReactElement {
    const isDisabled = value + step < limits.minimum || value + step > limits.maximum;
    return (
      <PressableArea
        label={t(step > 0 ? 'increase' : 'decrease')}
        isRepeatable
        isDisabled={isDisabled}
        onPress={() => onChange(value + step)}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        <Icon icon={step > 0 ? faPlus : faMinus} size={15} color="primary" />
      </PressableArea>
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="rowTitle" style={styles.label}>
        {label}
      </Text>
      {renderButton(-1)}
      <Text variant="cardTitle" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      {renderButton(1)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { minWidth: spacing.xxxl },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
