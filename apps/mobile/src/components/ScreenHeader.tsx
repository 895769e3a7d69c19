import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BUTTON_VARIANTS = {
  default: 'neutral',
  onGradient: 'onGradient',
  floating: 'floating',
} as const;

interface ScreenHeaderProps {
  title?: string;
  onBack?(): void;
  onClose?(): void;
  right?: ReactNode;
  tone?: keyof typeof BUTTON_VARIANTS;
  /** Replaces the centered title with left-aligned content. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  right,
  tone = 'default',
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const variant = BUTTON_VARIANTS[tone];

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon={faChevronLeft} label={t('back')} variant={variant} onPress={onBack} />
        )}
        {onClose && (
          <IconButton icon={faXmark} label={t('close')} variant={variant} onPress={onClose} />
        )}
      </View>
      <View style={styles.center}>
        {children ??
          (title !== undefined && (
            <Text
              role="heading"
              variant="cardTitle"
              color={tone === 'onGradient' ? 'onFill' : 'text'}
              align="center"
              numberOfLines={2}
            >
              {title}
            </Text>
          ))}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // The buttons are 2 points smaller than their touch targets on each side.
    paddingHorizontal: spacing.screen - spacing.xxs,
    paddingVertical: 6,
    pointerEvents: 'box-none',
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  center: { flex: 1 },
}));
