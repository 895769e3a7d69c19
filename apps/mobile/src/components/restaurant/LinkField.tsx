import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { type LinkState, MAX_LINK_TEXT_LENGTH } from '../../hooks/restaurant/useResolvedLink';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useToast } from '../overlay/ToastProvider';

const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 3;

interface LinkFieldProps {
  value: string;
  onChangeText(text: string): void;
  link: LinkState;
  placeholder?: string;
  /** Why the resolved place is of no use. */
  placeError?: string;
}

export function LinkField({
  value,
  onChangeText,
  link,
  placeholder,
  placeError,
}: LinkFieldProps): ReactElement {
  const { t } = useTranslation(['addRestaurant', 'common']);
  const styles = useStyles();
  const { spacing } = useTheme();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  async function pasteClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) onChangeText(text);
    else showToast({ message: t('link.clipboardEmpty'), tone: 'info' });
  }

  function getError(): string | null {
    if (link.status === 'tooLong') return t('common:tooLong', { max: MAX_LINK_TEXT_LENGTH });
    return link.status === 'failed' ? getErrorMessage(link.error) : null;
  }

  return (
    <TextField
      label={t('link.label')}
      isLabelHidden
      placeholder={placeholder ?? t('link.placeholder')}
      value={value}
      onChangeText={onChangeText}
      error={placeError ?? getError()}
      // A single-line input drops the line breaks that separate a share text's name and address.
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      autoCapitalize="none"
      autoCorrect={false}
      hitSlop={{ top: spacing.md, bottom: spacing.md }}
      inputStyle={styles.input}
      right={
        <View style={styles.controls}>
          {link.status === 'resolved' && !placeError && (
            <Icon icon={faCircleCheck} size={18} color="success" />
          )}
          {value === '' ? (
            <Button
              label={t('link.paste')}
              size="small"
              onPress={pasteClipboard}
              style={styles.paste}
            />
          ) : (
            <IconButton
              icon={faCircleXmark}
              label={t('common:clear')}
              variant="plain"
              onPress={() => onChangeText('')}
            />
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // A margin, unlike padding, clips scrolled text at a line boundary.
  input: {
    lineHeight: LINE_HEIGHT,
    minHeight: LINE_HEIGHT,
    maxHeight: LINE_HEIGHT * MAX_LINE_COUNT,
    marginVertical: spacing.md,
    paddingTop: 0,
    paddingBottom: 0,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  paste: { marginRight: spacing.sm },
}));
