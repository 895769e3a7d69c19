import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, type TextStyle, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { countCharacters } from '../../utils/text';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';

/** The counter appears at this fraction of `characterLimit`. */
export const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<BaseTextInputProps, 'style' | 'onFocus'> {
  isLabelHidden?: boolean;
  /** Follows the label. */
  hint?: string;
  /** Shows a lock before the label. */
  isPrivate?: boolean;
  /** Shown under the field while there is no `error`. */
  description?: string;
  error?: string | null;
  /** Drives the counter only. The caller validates the length. */
  characterLimit?: number;
  isPassword?: boolean;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  isLabelHidden = false,
  hint,
  isPrivate = false,
  description,
  error,
  characterLimit = Infinity,
  isPassword = false,
  right,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? '');
  const hasCounter = characterCount >= characterLimit * COUNTER_THRESHOLD;
  const message = error || description;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          {isPrivate && <Icon icon={faLock} size={12} color="noteText" />}
          <Text variant="label" style={styles.flexible}>
            {inputProps.label}
            {hint ? <Text variant="caption" color="textSecondary">{` · ${hint}`}</Text> : null}
          </Text>
        </View>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <BaseTextInput
          accessibilityHint={message ?? hint}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? faEyeSlash : faEye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {right && <View style={styles.right}>{right}</View>}
      </View>
      {(Boolean(message) || hasCounter) && (
        <View style={styles.messageRow}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'textSecondary'}
            style={styles.flexible}
          >
            {message}
          </Text>
          {hasCounter && (
            <Text
              variant="caption"
              color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            >{`${characterCount}/${characterLimit}`}</Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: { minHeight: 46, paddingHorizontal: 14, paddingVertical: spacing.sm },
  multiline: { minHeight: 92, maxHeight: 180, paddingTop: spacing.md, textAlignVertical: 'top' },
  right: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  messageRow: { flexDirection: 'row', gap: spacing.md },
}));
