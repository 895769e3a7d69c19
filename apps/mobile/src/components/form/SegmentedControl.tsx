import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconDefinition }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <PressableArea
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={15} color={color} />}
              <Text variant="labelStrong" color={color} align="center" style={styles.label}>
                {option.label}
              </Text>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.surface, borderRadius: radii.control },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.raised },
  label: { flexShrink: 1 },
}));
