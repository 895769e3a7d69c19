import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';

interface SearchFieldProps extends Omit<BaseTextInputProps, 'label' | 'style'> {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  /** Defaults to `placeholder`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <Icon icon={faMagnifyingGlass} color="textSecondary" />
      <BaseTextInput
        label={label ?? inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={faCircleXmark}
          label={t('clear')}
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  input: { minHeight: MIN_TOUCH_SIZE, padding: spacing.sm },
}));
