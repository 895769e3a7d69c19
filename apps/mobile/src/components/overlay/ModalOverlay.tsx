import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useBackHandler } from '../../hooks/device/useBackHandler';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ElevatedThemeProvider } from '../../theme/ElevatedThemeProvider';
import { type OverlayEntry, TapShieldContext } from './overlayContexts';
import { Portal } from './Portal';
import { useTapShield } from './useTapShield';

export interface ModalProps {
  isVisible: boolean;
  /** A request to close. The overlay stays until `isVisible` turns false. */
  onClose(): void;
  title: string;
  message?: string;
  children?: ReactNode;
}

interface ModalOverlayProps extends Pick<ModalProps, 'isVisible' | 'onClose'> {
  children: OverlayEntry['renderContent'];
}

/** The backdrop, dismissal and keyboard handling that sheets and dialogs share. */
export function ModalOverlay({ isVisible, onClose, children }: ModalOverlayProps): ReactElement {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const routeParams = useContext(NavigationRouteContext)?.params;
  const shield = useContext(TapShieldContext);
  const handleNavigation = useEffectEvent(onClose);
  useBackHandler(isVisible, onClose);

  // A layout effect runs before the content mounts, so a field with `autoFocus` keeps its focus.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      // After a slow request, the overlay can open just as the user repeats the tap.
      shield?.coverLastTap();
    }
  }, [isVisible, shield]);

  // A deep link or a notification can open another screen, which the overlay must not cover.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => handleNavigation()) : undefined),
    [isVisible, navigation],
  );

  // It can also lead to this screen, for example to another tab of a group.
  const previousRouteParams = useRef(routeParams);
  useEffect(() => {
    if (isVisible && routeParams !== previousRouteParams.current) handleNavigation();
    previousRouteParams.current = routeParams;
  }, [isVisible, routeParams]);

  return (
    <Portal isVisible={isVisible} isModal>
      {(progress) => (
        <ElevatedThemeProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.content}>
            <Backdrop progress={progress} onPress={onClose} />
            {children(progress)}
          </KeyboardAvoidingView>
        </ElevatedThemeProvider>
      )}
    </Portal>
  );
}

interface BackdropProps {
  progress: SharedValue<number>;
  onPress(): void;
}

function Backdrop({ progress, onPress }: BackdropProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportPress = useTapShield();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        onPress={(event) => {
          reportPress(event);
          onPress();
        }}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1 },
}));
