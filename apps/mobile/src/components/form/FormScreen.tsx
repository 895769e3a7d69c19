import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Screen, type ScreenProps } from '../Screen';

/** Keeps the error line under the focused field visible too. */
const FOCUSED_FIELD_CLEARANCE = 48;

interface FormScreenProps extends Pick<ScreenProps, 'background' | 'backdrop' | 'children'> {
  header?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function FormScreen({
  header,
  footer,
  background = 'plain',
  backdrop,
  contentStyle,
  children,
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen background={background} backdrop={backdrop}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, styles[background]]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.sm },
  footer: { gap: 10, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  plain: { backgroundColor: colors.background },
  grouped: { backgroundColor: colors.groupedBackground },
}));
