import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useFocusedFieldScroll } from '../form/useFocusedFieldScroll';
import { ModalHeading } from './ModalHeading';
import { ModalOverlay, type ModalProps } from './ModalOverlay';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
/** Used for the enter transition until the panel is measured. */
const INITIAL_PANEL_HEIGHT = 1000;

interface SheetProps extends ModalProps {
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Pass false if `children` scrolls by itself. The sheet then has full height and no padding. */
  isScrollable?: boolean;
}

export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  return (
    <ModalOverlay isVisible={isVisible} onClose={panelProps.onClose}>
      {(progress) => <SheetPanel {...panelProps} progress={progress} />}
    </ModalOverlay>
  );
}

type SheetPanelProps = Omit<SheetProps, 'isVisible'> & { progress: SharedValue<number> };

function SheetPanel({
  onClose,
  title,
  message,
  footer,
  isScrollable = true,
  progress,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(INITIAL_PANEL_HEIGHT);
  const dragOffset = useSharedValue(0);
  const { scrollViewProps, contentProps } = useFocusedFieldScroll();

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      // Returns also on dismissal, because `onClose` may keep the sheet open.
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[
          styles.panel,
          !isScrollable && styles.fill,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.grabber} />
            <ModalHeading title={title} message={message} />
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            {...scrollViewProps}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
          >
            <View {...contentProps} collapsable={false} style={styles.content}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    marginTop: MIN_TOUCH_SIZE,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fill: { flex: 1 },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
