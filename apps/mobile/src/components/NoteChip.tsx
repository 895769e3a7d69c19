import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoteChipProps {
  text: string;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** A private note is always amber with a lock. */
export function NoteChip({ text, numberOfLines = 1, style }: NoteChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.chip, style]}>
      <Icon icon={faLock} size={12} color="noteText" />
      <Text
        accessibilityHint={t('privateNote')}
        variant="caption"
        color="noteText"
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  chip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    backgroundColor: colors.noteBackground,
    borderRadius: radii.sm,
  },
  text: { flexShrink: 1 },
}));
