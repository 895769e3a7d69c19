import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ icon, size = 16, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
}
