import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextActionButton } from '../TextActionButton';
import { useAnnouncement } from '../useAnnouncement';
import type { ToastOptions } from './overlayContexts';

/** Clears the tab bar, a form's footer and the chat composer. */
const BOTTOM_CLEARANCE = 76;
const RAISED_BOTTOM_CLEARANCE = 132;
const SLIDE_DISTANCE = 16;

const TONES = {
  success: { icon: faCircleCheck, color: 'success' },
  error: { icon: faCircleExclamation, color: 'rating' },
  info: { icon: faCircleInfo, color: 'inverseAccent' },
} as const;

interface ToastProps extends ToastOptions {
  progress: SharedValue<number>;
  onDismiss(): void;
}

export function Toast({
  message,
  tone = 'success',
  action,
  isRaised = false,
  progress,
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = isRaised ? RAISED_BOTTOM_CLEARANCE : BOTTOM_CLEARANCE;
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  useAnnouncement(message);

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + clearance }]}>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={action ? styles.wide : styles.inert}
      >
        <Animated.View style={[styles.toast, transitionStyle]}>
          <Icon {...TONES[tone]} size={18} />
          <Text
            role={tone === 'error' ? 'alert' : 'status'}
            variant="label"
            color="onFill"
            style={styles.message}
          >
            {message}
          </Text>
          {action && (
            <TextActionButton
              label={action.label}
              color="inverseAccent"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.inverseSurface,
    borderRadius: radii.tile,
    boxShadow: shadows.floating,
  },
  wide: { width: '100%' },
  inert: { maxWidth: '100%', pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 14 },
}));
