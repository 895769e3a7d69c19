import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Hue } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import { Switch } from './form/Switch';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

const LABEL_COLORS = { default: 'text', primary: 'primary', destructive: 'error' } as const;

type SettingsRowProps = {
  label: string;
  icon?: IconDefinition;
  hue?: Hue;
  description?: string;
  value?: string;
  /** Only `default` rows lead to another view, so only they show a chevron. */
  tone?: keyof typeof LABEL_COLORS;
  isLoading?: boolean;
} & ({ onPress(): void } | { isOn: boolean; onToggle(isOn: boolean): void });

export function SettingsRow({
  label,
  icon,
  hue = 'blue',
  description,
  value,
  tone = 'default',
  isLoading = false,
  ...control
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isSwitch = 'isOn' in control;

  return (
    <PressableArea
      role={isSwitch ? 'switch' : 'button'}
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      aria-checked={isSwitch ? control.isOn : undefined}
      aria-busy={isLoading}
      isDisabled={isLoading}
      feedback="highlight"
      onPress={() => (isSwitch ? control.onToggle(!control.isOn) : control.onPress())}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} hue={hue} size={30} />}
      <View style={styles.texts}>
        <Text color={LABEL_COLORS[tone]}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {isLoading && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {isSwitch && <Switch isOn={control.isOn} />}
      {!isSwitch && tone === 'default' && (
        <Icon icon={faChevronRight} size={13} color="textSecondary" />
      )}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
}));
