import { createContext, type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { LANGUAGE_TAGS } from '../i18n/language';
import { useLanguage } from '../i18n/useLanguage';
import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const IsNestedContext = createContext(false);

/**
 * A nested `Text` inherits the variant and color that it does not set.
 *
 * React Native has no locale prop for glyph selection: the Chinese or Japanese form of a Han
 * character follows the app's native locale. `accessibilityLanguage` selects the VoiceOver voice.
 */
export function Text({
  variant,
  color,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const isNested = useContext(IsNestedContext);
  const resolvedVariant = variant ?? (isNested ? undefined : 'body');
  const resolvedColor = color ?? (isNested ? undefined : 'text');

  return (
    <NativeText
      accessibilityLanguage={LANGUAGE_TAGS[language]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        resolvedVariant && theme.typography[resolvedVariant],
        resolvedColor && { color: theme.colors[resolvedColor] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
