import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Hue } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconTile } from '../IconTile';
import { ModalHeading } from './ModalHeading';
import { ModalOverlay, type ModalProps } from './ModalOverlay';

const HIDDEN_SCALE = 0.94;

interface DialogProps extends ModalProps {
  icon?: IconDefinition;
  hue?: Hue;
}

export function Dialog({ isVisible, ...panelProps }: DialogProps): ReactElement {
  return (
    <ModalOverlay isVisible={isVisible} onClose={panelProps.onClose}>
      {(progress) => <DialogPanel {...panelProps} progress={progress} />}
    </ModalOverlay>
  );
}

type DialogPanelProps = Omit<DialogProps, 'isVisible'> & { progress: SharedValue<number> };

function DialogPanel({
  onClose,
  title,
  message,
  icon,
  hue = 'blue',
  progress,
  children,
}: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [HIDDEN_SCALE, 1]) }],
  }));

  return (
    <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        style={[styles.panel, transitionStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconTile icon={icon} hue={hue} size={52} style={styles.icon} />}
          <ModalHeading title={title} message={message} />
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 320,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: 24,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xxl },
  icon: { alignSelf: 'center' },
  actions: { gap: 10 },
}));
