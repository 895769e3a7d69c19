import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { type TextAction, TextActionButton } from './TextActionButton';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  error: { icon: faCircleExclamation, fill: 'errorTint', content: 'error' },
  info: { icon: faCircleInfo, fill: 'primaryTint', content: 'primary' },
  success: { icon: faCircleCheck, fill: 'successTint', content: 'successText' },
  warning: { icon: faTriangleExclamation, fill: 'noteBackground', content: 'noteText' },
} as const;

const VERTICAL_PADDING = 11;
const MIN_MESSAGE_WIDTH = 128;

interface InlineAlertProps {
  message: string;
  tone?: keyof typeof TONES;
  action?: TextAction;
  style?: StyleProp<ViewStyle>;
}

export function InlineAlert({
  message,
  tone = 'error',
  action,
  style,
}: InlineAlertProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, fill, content } = TONES[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.alert, { backgroundColor: colors[fill] }, style]}>
      <Icon icon={icon} size={18} color={content} />
      <View style={styles.body}>
        <Text role="alert" variant="label" color={content} style={styles.message}>
          {message}
        </Text>
        {action && <TextActionButton {...action} color={content} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  // The action wraps under the message when it would leave less than MIN_MESSAGE_WIDTH.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: VERTICAL_PADDING,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_MESSAGE_WIDTH },
  action: { maxWidth: '100%', marginLeft: 'auto', marginVertical: -VERTICAL_PADDING },
}));
