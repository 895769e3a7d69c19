import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';

const SIZE = 22;

/** Decorative: the control around it has the checkbox role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon icon={faCheck} size={12} color="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  checked: { backgroundColor: colors.primaryFill },
  unchecked: { borderWidth: 1.5, borderColor: colors.textSecondary },
}));
