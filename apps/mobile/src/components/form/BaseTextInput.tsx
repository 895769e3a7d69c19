import { type ReactElement, type Ref, useContext, useEffect, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { FontFamilyContext, MAX_FONT_SCALE } from '../Text';

export interface BaseTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. It omits `maxLength`, which interrupts IME composition. */
export function BaseTextInput({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}: BaseTextInputProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const fontFamily = useContext(FontFamilyContext);

  // Through a Portal, `value` arrives one commit after the keystroke. TextInput would restore the
  // stale text in between and cancel IME composition, so the typed text covers that commit.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- must run after the commit
    setPendingText(null);
  }, [pendingText]);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <TextInput
      aria-label={label}
      value={value === undefined ? undefined : (pendingText ?? value)}
      onChangeText={handleChangeText}
      keyboardAppearance={theme.colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.colors.textSecondary}
      style={[styles.input, { fontFamily }, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
