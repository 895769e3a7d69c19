import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { IconButton } from '../IconButton';
import { ModalOverlay } from '../overlay/ModalOverlay';
import { Text } from '../Text';

interface MediaOverlayProps {
  isVisible: boolean;
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A full-screen layer with a Close button. It is dark in both color schemes. */
export function MediaOverlay({ isVisible, ...frameProps }: MediaOverlayProps): ReactElement {
  return (
    <ModalOverlay isVisible={isVisible} onClose={frameProps.onClose}>
      {(progress) => (
        <ThemeProvider appearance="dark">
          <MediaFrame {...frameProps} progress={progress} />
        </ThemeProvider>
      )}
    </ModalOverlay>
  );
}

function MediaFrame({
  label,
  onClose,
  progress,
  children,
}: Omit<MediaOverlayProps, 'isVisible'> & { progress: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.frame, fadeStyle]}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.content, { marginTop: top, marginBottom: bottom }]}>
        {children}
        <IconButton
          icon={faXmark}
          label={t('close')}
          variant="onMedia"
          onPress={onClose}
          style={styles.close}
        />
      </View>
    </Animated.View>
  );
}

interface MediaHeaderProps {
  title: string;
  subtitle: string;
  right?: ReactNode;
}

/** Leaves room for the overlay's Close button. */
export function MediaHeader({ title, subtitle, right }: MediaHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View accessible>
        <Text variant="rowTitle" align="center" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {subtitle}
        </Text>
      </View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { backgroundColor: colors.mediaBackground },
  content: { flex: 1 },
  close: { position: 'absolute', top: spacing.sm, left: spacing.md },
  right: { position: 'absolute', top: spacing.sm, right: spacing.md },
  header: { minHeight: 60, justifyContent: 'center', paddingHorizontal: 64 },
}));
